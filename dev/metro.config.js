const { createMetroConfig } = require('../config/createMetroConfig');
const { launchChromium } = require('./previewServer/chromium');
const { createPreviewMiddleware } = require('./previewServer/createPreviewMiddleware');

let browserPromise;
const handlePreviewRequest = createPreviewMiddleware(() => (browserPromise ??= launchChromium()));

const config = createMetroConfig(__dirname);
const { enhanceMiddleware } = config.server;

config.server.enhanceMiddleware = (metroMiddleware, metroServer) => {
  const handleMetroRequest = enhanceMiddleware(metroMiddleware, metroServer);
  return (request, response, next) =>
    handlePreviewRequest(request, response, (error) =>
      error ? next(error) : handleMetroRequest(request, response, next),
    );
};

module.exports = config;
