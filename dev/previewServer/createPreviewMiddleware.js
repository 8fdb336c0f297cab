const path = require('node:path');
const { text } = require('node:stream/consumers');

const serveStatic = require('serve-static');

const PDFJS_PREFIX = '/preview/pdfjs';
const servePdfjs = serveStatic(path.dirname(require.resolve('pdfjs-dist/legacy/build/pdf.mjs')));

async function printHtml(browser, html) {
  // A document embeds all that it needs, as it must on a phone without a connection.
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true, preferCSSPageSize: true });
  } finally {
    await page.close();
  }
}

/**
 * Serves what the browser stand-ins need: `POST /preview/print` turns HTML into a PDF with the
 * browser that `getBrowser()` resolves to, and `/preview/pdfjs/` holds PDF.js.
 */
function createPreviewMiddleware(getBrowser) {
  async function handlePrint(request, response) {
    const html = await text(request);
    const pdf = await printHtml(await getBrowser(), html);
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  }

  return function handlePreviewRequest(request, response, next) {
    if (request.method === 'POST' && request.url === '/preview/print') {
      handlePrint(request, response).catch(next);
    } else if (request.url.startsWith(`${PDFJS_PREFIX}/`)) {
      request.url = request.url.slice(PDFJS_PREFIX.length);
      servePdfjs(request, response, next);
    } else {
      next();
    }
  };
}

module.exports = { createPreviewMiddleware };
