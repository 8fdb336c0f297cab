import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { ProgressBar, Row, Text } from '../../components';
import { getProgress } from '../../domain/inspections/progress';
import { getReportType } from '../../domain/inspections/reportType';
import { joinDetails } from '../../domain/text';
import { ICON_BY_REPORT_TYPE } from './appearance';
import { isSigned, selectTenantSummary } from './selectors';
import { StatusChip } from './StatusChip';
import { useHasWideRows } from './useHasWideRows';
import { useInlineDate } from './useInlineDate';

function DraftProgress({ inspection }) {
  const { t } = useTranslation('inspections');
  const { checkedCount, itemCount } = getProgress(inspection);
  if (itemCount === 0) return null;

  return (
    <View className="mt-1 flex-row items-center gap-2">
      <View className="flex-1">
        <ProgressBar
          value={checkedCount / itemCount}
          label={t('progress.items', { count: checkedCount, itemCount })}
        />
      </View>
      <Text variant="caption" color="muted">{`${checkedCount}/${itemCount}`}</Text>
    </View>
  );
}

export const InspectionRow = memo(function InspectionRow({ inspection }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const formatDate = useInlineDate();
  const tenantSummary = useSelector((state) => selectTenantSummary(state, inspection));
  const reportType = getReportType(inspection);
  const isChipTrailing = useHasWideRows();
  const chip = <StatusChip inspection={inspection} />;

  return (
    <Row
      icon={ICON_BY_REPORT_TYPE[reportType]}
      title={t(`shortTypes.${reportType}`)}
      subtitle={
        <View>
          <Text variant="secondary">
            {joinDetails([tenantSummary, formatDate(inspection.date, 'medium')])}
          </Text>
          {!isSigned(inspection) && <DraftProgress inspection={inspection} />}
          {!isChipTrailing && <View className="mt-1 items-start">{chip}</View>}
        </View>
      }
      trailing={isChipTrailing && chip}
      onPress={() => navigation.navigate('InspectionEditor', { inspectionId: inspection.id })}
    />
  );
});
