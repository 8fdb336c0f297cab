import { ensureLocalFile, getAccountFilePath, MIME_TYPES } from '../sync';

// User text cannot match: its quotation marks are escaped.
const IMAGE_SOURCE_PATTERN = /src="(\/files\/[\w-]+\.(jpg|png))(?:\?maxDimension=(\d+))?"/g;
const JPEG_QUALITY = 0.6;

const readResizedBase64 =
  (path, maxDimension) =>
  async (dispatch, getState, { adapters: { crypto, files, images } }) => {
    const resizedPath = getAccountFilePath(getState(), `${crypto.createUuid()}.jpg`);
    const options = { maxDimension, quality: JPEG_QUALITY };
    await files.importUri(
      await images.resizeToJpeg(await files.getUri(path), options),
      resizedPath,
    );
    const base64 = await files.readBase64(resizedPath);
    await files.remove(resizedPath);
    return base64;
  };

const loadDataUri =
  (fileUrl, extension, maxDimension) =>
  async (dispatch, getState, { adapters: { files } }) => {
    const path = await dispatch(ensureLocalFile(fileUrl));
    if (!maxDimension)
      return `data:${MIME_TYPES[extension]};base64,${await files.readBase64(path)}`;
    const base64 = await dispatch(readResizedBase64(path, Number(maxDimension)));
    return `data:${MIME_TYPES.jpg};base64,${base64}`;
  };

/** Inlines each `src="<file URL>"`, downscaled when the URL ends in `?maxDimension=<pixels>`. */
export const embedImages = (html) => async (dispatch) => {
  const dataUrisBySource = new Map();
  // One image at a time: a report has up to 500 photos, and each is decoded whole.
  for (const [source, fileUrl, extension, maxDimension] of html.matchAll(IMAGE_SOURCE_PATTERN)) {
    dataUrisBySource.set(source, await dispatch(loadDataUri(fileUrl, extension, maxDimension)));
  }
  return html.replace(IMAGE_SOURCE_PATTERN, (source) => `src="${dataUrisBySource.get(source)}"`);
};
