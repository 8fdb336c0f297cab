import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { moveToDocuments } from './files';

// A4, in points. Android takes its margins from the document's `@page` rule (16mm 17mm 14mm); iOS
// ignores that rule and takes the same values from `margins`.
const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 45, right: 48, bottom: 40, left: 48 },
  // Android's web view otherwise scales the text by the phone's font size setting.
  textZoom: 100,
};

export const printer = {
  /** Renders `html` to a PDF at the relative `path`. */
  async printToFile(html, path) {
    const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT });
    await moveToDocuments(new File(uri), path);
  },
};
