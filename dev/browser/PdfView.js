import { useEffect, useEffectEvent, useRef } from 'react';

import { readBlob } from './files';

const PDFJS_URL = '/preview/pdfjs/pdf.min.mjs';
const PDFJS_WORKER_URL = '/preview/pdfjs/pdf.worker.min.mjs';
const RENDER_SCALE = 1.5;
const CONTAINER_STYLE = { flex: '1 1 0', minHeight: 0, padding: '16px 16px 0', overflowY: 'auto' };

async function renderPage(page) {
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display:block;width:100%;margin-bottom:16px;box-shadow:0 1px 6px #0003';
  canvas.dataset.testid = 'pdf-page';
  await page.render({ canvas, viewport }).promise;

  // The canvas's fallback content lets a test read the page.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('');
  return canvas;
}

// PDF.js is served unbundled, which removes three megabytes from each Metro build. It loads
// through a script element: a phone's dev bundle holds this file, and Hermes cannot parse import().
function loadPdfjs() {
  return new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), {
      type: 'module',
      src: PDFJS_URL,
      onload: () => resolve(window.pdfjsLib),
      onerror: () => reject(new Error(`The script at ${PDFJS_URL} could not be loaded.`)),
    });
    document.head.append(script);
  });
}

async function renderPages(path) {
  const pdfjs = window.pdfjsLib ?? (await loadPdfjs());
  pdfjs.GlobalWorkerOptions.workerSrc = PDFJS_WORKER_URL;

  const blob = await readBlob(path);
  const pdf = await pdfjs.getDocument({ data: await blob.arrayBuffer() }).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    canvases.push(await renderPage(await pdf.getPage(pageNumber)));
  }
  await pdf.destroy();
  return canvases;
}

/** The PdfView adapter: draws each page of the PDF at `path` with PDF.js. */
export function PdfView({ path, onError }) {
  const containerRef = useRef(null);
  const reportError = useEffectEvent((error) => onError(error));

  useEffect(() => {
    let isCurrent = true;
    renderPages(path).then(
      (canvases) => isCurrent && containerRef.current.replaceChildren(...canvases),
      (error) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [path]);

  return <div ref={containerRef} data-testid="pdf-view" tabIndex={0} style={CONTAINER_STYLE} />;
}
