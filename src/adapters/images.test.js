import { ImageManipulator } from 'expo-image-manipulator';

import { images } from './images';

const OPTIONS = { maxDimension: 1600, quality: 0.7 };

function mockSourceImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///resized.jpg' })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
  return { context, image };
}

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])('limits the longer side of a %i by %i photo', async (width, height, expectedSize) => {
  const { context } = mockSourceImage(width, height);

  await images.resizeToJpeg('file:///photo.heic', OPTIONS);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test('compresses a small image without enlarging it', async () => {
  const { context, image } = mockSourceImage(800, 600);

  expect(await images.resizeToJpeg('file:///photo.png', OPTIONS)).toBe('file:///resized.jpg');
  expect(context.resize).not.toHaveBeenCalled();
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
});

test('releases the bitmap when saving fails', async () => {
  const { context, image } = mockSourceImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('No space left'));

  await expect(images.resizeToJpeg('file:///photo.png', OPTIONS)).rejects.toThrow('No space left');
  expect(image.release).toHaveBeenCalled();
  expect(context.release).toHaveBeenCalled();
});
