const { once } = require('node:events');
const http = require('node:http');

const serveStatic = require('serve-static');

const { createPreviewMiddleware } = require('../../dev/previewServer/createPreviewMiddleware');
const { previewDirectory } = require('./paths');

/** Serves the exported preview on a free port. `browser` prints the app's PDFs. */
async function startPreviewServer(browser) {
  const handlePreviewRequest = createPreviewMiddleware(() => browser);
  const handleStaticRequest = serveStatic(previewDirectory);

  const server = http.createServer((request, response) => {
    const sendError = (error) => response.writeHead(error ? 500 : 404).end(error?.stack);
    handlePreviewRequest(request, response, (error) =>
      error ? sendError(error) : handleStaticRequest(request, response, sendError),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}

module.exports = { startPreviewServer };
