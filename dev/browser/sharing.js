import { readBlob } from './files';

/** The sharing adapter; a download stands in for the share sheet. */
export const sharing = {
  async shareFile(path, { fileName, mimeType }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([await readBlob(path)], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
};
