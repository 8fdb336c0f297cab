import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export const images = {
  /** Resolves to the URI of a JPEG whose longer side is at most `maxDimension` pixels. */
  async resizeToJpeg(uri, { maxDimension, quality }) {
    const context = ImageManipulator.manipulate(uri);
    // Decoded bitmaps take tens of megabytes each, so they are released before the next photo.
    const nativeObjects = [context];
    try {
      let image = await context.renderAsync();
      nativeObjects.push(image);

      if (Math.max(image.width, image.height) > maxDimension) {
        const longerSide = image.width >= image.height ? 'width' : 'height';
        image = await context.resize({ [longerSide]: maxDimension }).renderAsync();
        nativeObjects.push(image);
      }

      const savedImage = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return savedImage.uri;
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  },
};
