import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components';
import { joinDetails } from '../../../domain/text';
import { PhotoStrip } from '../photos/PhotoStrip';

export function EntryCondition({ condition, quantity }) {
  const { t } = useTranslation('inspections');
  return (
    <Text variant="secondary">
      {t('item.atEntry')}{' '}
      <Text variant="secondary" weight="semibold">
        {joinDetails([t(`conditions.${condition}`), quantity !== null && `× ${quantity}`])}
      </Text>
    </Text>
  );
}

/** The comment and photos that the entry report holds for an item. */
export function EntryAttachments({ name, entry }) {
  const { t } = useTranslation('inspections');
  if (!entry.comment && entry.photoUrls.length === 0) return null;

  return (
    <View className="gap-2 border-l-2 border-border pl-2.5">
      {Boolean(entry.comment) && <Text variant="secondary">{entry.comment}</Text>}
      {entry.photoUrls.length > 0 && (
        <PhotoStrip title={t('item.entryTitle', { name })} photoUrls={entry.photoUrls} size={44} />
      )}
    </View>
  );
}
