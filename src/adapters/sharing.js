import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { getDocumentFile } from './files';

export const sharing = {
  /** Opens the share sheet for the file at the relative `path`, presented as `fileName`. */
  async shareFile(path, { fileName, mimeType }) {
    // The share sheet shows the name on disk, hence the copy. On Android the receiving app may read
    // it after shareAsync resolves, so it is deleted only by the next share.
    const shareDirectory = new Directory(Paths.cache, 'share');
    if (shareDirectory.exists) {
      shareDirectory.delete();
    }
    shareDirectory.create();

    const sharedFile = new File(shareDirectory, fileName);
    await getDocumentFile(path).copy(sharedFile);
    await shareAsync(sharedFile.uri, { mimeType });
  },
};
