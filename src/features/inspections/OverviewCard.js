import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, ProgressBar, Text } from '../../components';
import { getProgress } from '../../domain/inspections/progress';
import { joinDetails } from '../../domain/text';
import { selectLeaseProperty, selectTenantSummary } from './selectors';
import { useInlineDate } from './useInlineDate';

export function OverviewProgress({ inspection }) {
  const { t } = useTranslation('inspections');
  const { checkedCount, itemCount, worseCount } = getProgress(inspection);
  if (itemCount === 0) return null;

  const label = t('progress.items', { count: checkedCount, itemCount });
  return (
    <>
      <ProgressBar value={checkedCount / itemCount} label={label} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary">{label}</Text>
        {worseCount > 0 && (
          <Text variant="secondary" color="late" weight="semibold">
            {t('progress.worse', { count: worseCount })}
          </Text>
        )}
      </View>
    </>
  );
}

/** The card that overlaps the band: the property, the tenants, the date and a status `chip`. */
export function OverviewCard({ inspection, chip, children }) {
  const formatDate = useInlineDate();
  const label = useSelector((state) => selectLeaseProperty(state, inspection.leaseId)?.label);
  const tenantSummary = useSelector((state) => selectTenantSummary(state, inspection));

  return (
    <Card raised className="gap-2.5">
      <View className="gap-0.5">
        <View className="flex-row flex-wrap items-start gap-x-3 gap-y-1">
          <Text variant="row" className="max-w-full grow">
            {label}
          </Text>
          {chip}
        </View>
        <Text variant="secondary">{joinDetails([tenantSummary, formatDate(inspection.date)])}</Text>
      </View>
      {children}
    </Card>
  );
}
