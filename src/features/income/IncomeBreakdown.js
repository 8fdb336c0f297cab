import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row, RowGroup, SectionHeader, Text, ValueRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getPropertyIcon } from '../properties';

function IncomeRow({ totals, basis, ...rowProps }) {
  const { t } = useTranslation('income');
  const { formatCents } = useFormatters();
  const subtitle = t('rentAndCharges', {
    rent: formatCents(totals.rentCents),
    charges: formatCents(totals.chargesCents),
  });
  const trailing = (
    <View className="items-end">
      <Text variant="row">{formatCents(totals.collectedCents)}</Text>
      {basis === 'due' && totals.outstandingCents > 0 && (
        <Text variant="secondary" color="partial">
          {t('left', { amount: formatCents(totals.outstandingCents) })}
        </Text>
      )}
    </View>
  );
  return <Row subtitle={subtitle} trailing={trailing} {...rowProps} />;
}

export function IncomeTotalsCard({ totals, basis }) {
  const { t } = useTranslation('income');
  const { formatCents } = useFormatters();
  return (
    <Card>
      <ValueRow label={t('totals.rent')} value={formatCents(totals.rentCents)} />
      <ValueRow label={t('totals.charges')} value={formatCents(totals.chargesCents)} />
      {basis === 'due' && (
        <ValueRow label={t('totals.outstanding')} value={formatCents(totals.outstandingCents)} />
      )}
      <Text variant="secondary" className="mt-2">
        {t(`bases.${basis}.explanation`)}
      </Text>
    </Card>
  );
}

export function IncomeByProperty({ properties, basis, onSelect }) {
  const { t } = useTranslation('income');
  const isNarrow = useIsNarrow();
  return (
    <>
      <SectionHeader title={t('byProperty')} />
      <RowGroup>
        {properties.map(({ property, ...totals }) => (
          <IncomeRow
            key={property.id}
            icon={isNarrow ? undefined : getPropertyIcon(property.type)}
            title={property.label}
            totals={totals}
            basis={basis}
            onPress={() => onSelect(property.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function IncomeByMonth({ months, basis }) {
  const { t } = useTranslation('income');
  const { formatMonthTitle } = useFormatters();
  return (
    <>
      <SectionHeader title={t('byMonth')} />
      <RowGroup>
        {months.map(({ month, ...totals }) => (
          <IncomeRow
            key={month}
            title={formatMonthTitle(month, 'name')}
            totals={totals}
            basis={basis}
            accessible
          />
        ))}
      </RowGroup>
    </>
  );
}
