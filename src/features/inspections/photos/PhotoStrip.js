import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { Icon, Text } from '../../../components';
import { getPhotoLimit } from '../../../domain/inspections/photos';
import { useColors } from '../../../theme/ThemeProvider';
import { PhotoTile } from './PhotoTile';

const TILE_SIZE = 56;

/** Thumbnails that open the viewer. `viewerParams` are added to the viewer's route params. */
export function PhotoStrip({ title, photoUrls, size = TILE_SIZE, viewerParams, children }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {photoUrls.map((url, index) => (
        <PhotoTile
          key={url}
          url={url}
          size={size}
          label={t('photos.open', { title, number: index + 1 })}
          onPress={() =>
            navigation.navigate('InspectionPhoto', { title, photoUrls, index, ...viewerParams })
          }
        />
      ))}
      {children}
    </View>
  );
}

/** The photos of a draft's `target`, with a tile that adds more. */
export function EditablePhotoStrip({ inspectionId, target, isImporting, onAdd, ...stripProps }) {
  const { t } = useTranslation('inspections');
  const colors = useColors();
  const { title, photoUrls, size = TILE_SIZE } = stripProps;
  const limit = getPhotoLimit(target);

  return (
    <PhotoStrip {...stripProps} viewerParams={{ inspectionId, target }}>
      {photoUrls.length < limit && (
        <Pressable
          role="button"
          aria-label={t('photos.addTo', { title })}
          disabled={isImporting}
          className="items-center justify-center rounded-[10px] border border-dashed border-strong active:bg-inset"
          style={{ width: size, height: size }}
          onPress={() => onAdd(target)}
        >
          {isImporting ? (
            <ActivityIndicator color={colors.accent} aria-label={t('photos.importing')} />
          ) : (
            <Icon name="camera-plus-outline" />
          )}
        </Pressable>
      )}
      {limit > 1 && photoUrls.length > 0 && photoUrls.length !== limit && (
        <Text variant="secondary" className="ml-auto">
          {t('photos.position', { number: photoUrls.length, total: limit })}
        </Text>
      )}
    </PhotoStrip>
  );
}
