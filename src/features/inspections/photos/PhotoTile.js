import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, ProgressBar } from '../../../components';
import { useFileUri } from '../../../hooks/useFileUri';
import { selectUploadProgress } from '../../../sync';
import { selectCanDownload } from './photoSelectors';

function UploadIndicator({ url }) {
  const { t } = useTranslation('inspections');
  const progress = useSelector((state) => selectUploadProgress(state, url));
  if (progress === null) return null;

  if (progress > 0) {
    return (
      <View className="absolute inset-x-1.5 bottom-1.5">
        <ProgressBar value={progress} label={t('photos.uploading')} />
      </View>
    );
  }
  return (
    <View className="absolute bottom-1 right-1 rounded-full bg-surface p-0.5">
      <Icon name="cloud-upload-outline" size={14} />
    </View>
  );
}

export function PhotoTile({ url, label, size, onPress }) {
  const uri = useFileUri(url);
  const canDownload = useSelector(selectCanDownload);
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="items-center justify-center overflow-hidden rounded-[10px] bg-inset active:opacity-70"
      style={{ width: size, height: size }}
      onPress={onPress}
    >
      <Icon name={canDownload ? 'image-outline' : 'cloud-off-outline'} />
      {uri && (
        <Image
          source={{ uri }}
          recyclingKey={url}
          accessibilityLabel={label}
          style={StyleSheet.absoluteFill}
        />
      )}
      <UploadIndicator url={url} />
    </Pressable>
  );
}
