import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, Text } from '../../../components';
import { TONE_BY_CONDITION } from '../appearance';
import { PhotoStrip } from '../photos/PhotoStrip';
import { EntryCondition, EntryAttachments } from '../room/EntryState';

function ConditionChip({ condition, isWorse }) {
  const { t } = useTranslation('inspections');
  if (!condition) return <Chip tone="neutral" icon="minus" label={t('item.unchecked')} />;
  const label = t(`conditions.${condition}`);
  if (isWorse) return <Chip tone="late" icon="arrow-down" label={label} />;
  return <Chip tone={TONE_BY_CONDITION[condition]} icon="circle-medium" label={label} />;
}

/** One item of the signed content. `photos` must include those of the item. */
export function ReportItem({ item, title = item.name, photos }) {
  const itemPhotos = photos.filter((photo) => item.photoNumbers.includes(photo.number));
  const entryUrls = itemPhotos.filter((photo) => photo.isEntry).map((photo) => photo.url);
  const ownUrls = itemPhotos.filter((photo) => !photo.isEntry).map((photo) => photo.url);
  const showsQuantity = item.quantity !== null && item.condition !== 'missing';

  return (
    <View className="gap-2 py-2.5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text weight="medium">{showsQuantity ? `${title} × ${item.quantity}` : title}</Text>
          {item.hasEntry && (
            <EntryCondition condition={item.entryCondition} quantity={item.entryQuantity} />
          )}
        </View>
        <ConditionChip condition={item.condition} isWorse={item.isWorse} />
      </View>
      <EntryAttachments
        name={item.name}
        entry={{ comment: item.entryComment, photoUrls: entryUrls }}
      />
      {item.comment && <Text>{item.comment}</Text>}
      {ownUrls.length > 0 && <PhotoStrip title={item.name} photoUrls={ownUrls} />}
    </View>
  );
}
