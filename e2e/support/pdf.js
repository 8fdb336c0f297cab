const importPdfJs = () => import('pdfjs-dist/legacy/build/pdf.mjs');

/** Resolves to the result of `readPage(page)` for each page of the PDF in `bytes`. */
async function mapPdfPages(bytes, readPage) {
  const { getDocument } = await importPdfJs();
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const results = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    results.push(await readPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return results;
}

/** Resolves to the text of the PDF in `bytes`, with each run of white space as one plain space. */
async function extractPdfText(bytes) {
  const pageTexts = await mapPdfPages(bytes, async (page) => {
    const { items } = await page.getTextContent();
    return items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('');
  });
  return pageTexts.join(' ').replace(/\s+/g, ' ').trim();
}

/** Resolves to the number of images drawn in the PDF in `bytes`. */
async function countPdfImages(bytes) {
  const { OPS } = await importPdfJs();
  const operatorLists = await mapPdfPages(bytes, (page) => page.getOperatorList());
  return operatorLists
    .flatMap(({ fnArray }) => fnArray)
    .filter((operator) => operator === OPS.paintImageXObject).length;
}

module.exports = { countPdfImages, extractPdfText };
