/** Resolves to the text of the PDF in `bytes`, with each run of white space as one plain space. */
async function extractPdfText(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;

  let text = '';
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    text += `${items.map((item) => item.str + (item.hasEOL ? ' ' : '')).join('')} `;
  }
  await pdf.destroy();
  return text.replace(/\s+/g, ' ').trim();
}

module.exports = { extractPdfText };
