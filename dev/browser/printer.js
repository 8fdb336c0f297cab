import { fetchToFile } from './files';

/** The printer adapter; dev/previewServer prints the HTML with Chromium. */
export const printer = {
  printToFile: (html, path) => fetchToFile('/preview/print', { method: 'POST', body: html }, path),
};
