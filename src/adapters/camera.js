import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

function toPhotoResult({ canceled, assets }, limit) {
  if (canceled) {
    return { status: 'cancelled', uris: [] };
  }
  // Android's fallback document picker ignores selectionLimit.
  return { status: 'picked', uris: assets.slice(0, limit).map((asset) => asset.uri) };
}

export const camera = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'denied', uris: [] };
    }
    return toPhotoResult(await launchCameraAsync({ mediaTypes: 'images' }), 1);
  },

  /** Opens the system photo picker, which needs no permission, for at most `limit` photos. */
  async pickPhotos(limit) {
    const pickerResult = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    return toPhotoResult(pickerResult, limit);
  },
};
