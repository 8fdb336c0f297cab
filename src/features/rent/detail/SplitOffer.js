import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow, ValueRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

export function SplitOffer({ parts, excessCents, isSplit, onChange }) {
  const { t } = useTranslation('rent');
  const { formatCents, formatMonthTitle } = useFormatters();

  function describePart({ period, amountCents }) {
    const month = formatMonthTitle(period.month);
    if (amountCents === period.balanceCents) return month;
    return t(amountCents < period.balanceCents ? 'split.partial' : 'split.excess', { month });
  }

  return (
    <View className="rounded-control bg-inset px-3.5">
      <SwitchRow
        label={t('split.label')}
        description={t('split.description', { amount: formatCents(excessCents) })}
        value={isSplit}
        onChange={onChange}
      />
      {isSplit && (
        <View className="border-t border-border py-2">
          {parts.map((part) => (
            <ValueRow
              key={part.period.id}
              label={describePart(part)}
              value={formatCents(part.amountCents)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
