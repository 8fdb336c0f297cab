import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Text, useConfirm } from '../../components';
import { removePhoto } from '../../domain/inspections/photos';
import { ZoomablePhoto } from '../../features/inspections/photos/ZoomablePhoto';
import { useDraftEdit } from '../../features/inspections/useDraftEdit';

function Pager({ index, count, onStep }) {
  const { t } = useTranslation('inspections');
  return (
    <View className="flex-row items-center justify-center gap-6 p-2">
      <IconButton
        icon="chevron-left"
        color="white"
        label={t('photos.previous')}
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Text color="white">{t('photos.position', { number: index + 1, total: count })}</Text>
      <IconButton
        icon="chevron-right"
        color="white"
        label={t('photos.next')}
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

/** Shows `photoUrls` full screen. With an `inspectionId` and a `target`, they can be deleted. */
export function InspectionPhotoScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('inspections');
  const insets = useSafeAreaInsets();
  const confirm = useConfirm();
  const { title, photoUrls, inspectionId, target } = params;
  const editDraft = useDraftEdit(inspectionId);
  const [index, setIndex] = useState(params.index);
  const lastIndex = photoUrls.length - 1;
  const url = photoUrls[index];

  const stepPhoto = (step) => setIndex(Math.min(Math.max(index + step, 0), lastIndex));

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('photos.deleteTitle'),
      message: t('photos.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await editDraft((draft) => removePhoto(draft, target, url));
    if (result === 'saved') navigation.goBack();
  }

  return (
    <View
      className="flex-1 bg-[#000000]"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center gap-2 p-2">
        <IconButton
          icon="close"
          color="white"
          label={t('common:actions.close')}
          onPress={() => navigation.goBack()}
        />
        <Text variant="row" color="white" role="heading" numberOfLines={1} className="flex-1">
          {title}
        </Text>
        {target && (
          <IconButton
            icon="trash-can-outline"
            color="white"
            label={t('photos.delete')}
            onPress={confirmDeletion}
          />
        )}
      </View>
      <ZoomablePhoto
        key={url}
        url={url}
        label={t('photos.open', { title, number: index + 1 })}
        onSwipe={stepPhoto}
      />
      {photoUrls.length > 1 && <Pager index={index} count={photoUrls.length} onStep={stepPhoto} />}
    </View>
  );
}
