import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { camera } from './camera';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const buildPickerResult = (uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

afterEach(() => jest.clearAllMocks());

test('takePhoto gives the URI of the photo', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(buildPickerResult(['file:///a.jpg']));

  expect(await camera.takePhoto()).toEqual({ status: 'picked', uris: ['file:///a.jpg'] });
});

test('takePhoto reports a refused permission without opening the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await camera.takePhoto()).toEqual({ status: 'denied', uris: [] });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('pickPhotos reports a cancelled picker', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.pickPhotos(5)).toEqual({ status: 'cancelled', uris: [] });
});

test('pickPhotos enforces the limit when the picker does not', async () => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult(['a', 'b', 'c']));

  expect((await camera.pickPhotos(2)).uris).toEqual(['a', 'b']);
});
