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

const canLoadFile = (fileUrl) => (dispatch) =>
  dispatch(ensureLocalFile(fileUrl)).then(
    () => true,
    () => false,
  );

/**
 * Inlines each `src="<file URL>"`, downscaled when the URL ends in `?maxDimension=<pixels>`.
 * With `allowsMissingPhotos`, a JPEG that cannot be downloaded loses its `src` instead.
 */
export const embedImages =
  (html, { allowsMissingPhotos = false } = {}) =>
  async (dispatch) => {
    const attributesBySource = new Map();
    // One image at a time: a report has up to 500 photos, and each is decoded whole.
    for (const [source, fileUrl, extension, maxDimension] of html.matchAll(IMAGE_SOURCE_PATTERN)) {
      if (allowsMissingPhotos && extension === 'jpg' && !(await dispatch(canLoadFile(fileUrl))))
        continue;
      const dataUri = await dispatch(loadDataUri(fileUrl, extension, maxDimension));
      attributesBySource.set(source, `src="${dataUri}"`);
    }
    return html.replace(IMAGE_SOURCE_PATTERN, (source) => attributesBySource.get(source) ?? '');
  };
