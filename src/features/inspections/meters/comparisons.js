import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { getMeterDifference } from '../../../domain/inspections/readings';
import { joinDetails } from '../../../domain/text';
import { useFormatters } from '../../../hooks/useFormatters';

export function MeterComparison({ reading, entryReading, unit }) {
  const { t } = useTranslation('inspections');
  const { formatNumber } = useFormatters();
  if (entryReading === null) return null;

  const difference = getMeterDifference(reading, entryReading);
  const isLower = difference < 0;
  return (
    <Text variant="secondary" color={isLower ? 'partial' : 'muted'}>
      {joinDetails([
        `${t('item.atEntry')} ${formatNumber(entryReading)}`,
        isLower && t('meters.lower'),
        difference > 0 && t('meters.used', { amount: formatNumber(difference), unit }),
      ])}
    </Text>
  );
}

export function KeyComparison({ count, entryCount }) {
  const { t } = useTranslation('inspections');
  if (!entryCount) return null;

  const isShort = count < entryCount;
  return (
    <Text variant="secondary" color={isShort ? 'late' : 'muted'}>
      {joinDetails([
        `${t('item.atEntry')} ${entryCount}`,
        isShort && t('keys.short', { count: entryCount - count }),
      ])}
    </Text>
  );
}
