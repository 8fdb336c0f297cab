import { getPreviewSettings } from './previewSettings';

function chooseImageFiles(limit) {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = limit > 1;
    input.oncancel = () => resolve({ status: 'cancelled', uris: [] });
    input.onchange = () => {
      const uris = [...input.files].slice(0, limit).map((file) => URL.createObjectURL(file));
      resolve({ status: 'picked', uris });
    };
    input.click();
  });
}

/** The camera adapter; a file chooser stands in for both the camera and the photo library. */
export const camera = {
  takePhoto: async () =>
    getPreviewSettings().isCameraDenied ? { status: 'denied', uris: [] } : chooseImageFiles(1),
  pickPhotos: chooseImageFiles,
};
