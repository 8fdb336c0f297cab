import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

const SERIES_CLASSES = { rent: 'bg-brand', charges: 'bg-art-yellow', expected: 'bg-border' };

function MonthBar({ month, rentCents, chargesCents, expectedCents, maxCents }) {
  const { formatMonthTitle } = useFormatters();
  const getHeightStyle = (cents) => ({ height: `${(100 * cents) / maxCents}%` });
  return (
    <View className="flex-1 items-center gap-1.5">
      <View className="h-28 w-full max-w-5 justify-end">
        <View
          className={`absolute bottom-0 min-h-[3px] w-full rounded ${SERIES_CLASSES.expected}`}
          style={getHeightStyle(expectedCents)}
        />
        <View className="overflow-hidden rounded" style={getHeightStyle(rentCents + chargesCents)}>
          <View className={SERIES_CLASSES.charges} style={{ flexGrow: chargesCents }} />
          <View className={SERIES_CLASSES.rent} style={{ flexGrow: rentCents }} />
        </View>
      </View>
      <Text variant="caption">{formatMonthTitle(month, 'initial')}</Text>
    </View>
  );
}

/** The twelve months as bars. The list by month gives the same figures to screen readers. */
export function IncomeChart({ months }) {
  const { t } = useTranslation('income');
  const maxCents = Math.max(
    1,
    ...months.flatMap(({ collectedCents, expectedCents }) => [collectedCents, expectedCents]),
  );
  return (
    <View accessible role="img" aria-label={t('chart.label')} className="mt-4 gap-3">
      <View className="flex-row gap-1">
        {months.map((totals) => (
          <MonthBar key={totals.month} {...totals} maxCents={maxCents} />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1">
        {Object.entries(SERIES_CLASSES).map(([series, className]) => (
          <View key={series} className="flex-row items-center gap-1.5">
            <View className={`h-2.5 w-2.5 rounded-sm ${className}`} />
            <Text variant="caption">{t(`chart.${series}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
