import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Chip, ProgressBar, Row, Text } from '../../components';
import { getProgress } from '../../domain/inspections/progress';
import { selectRecordSyncState } from '../../sync';
import { getReportType, ICON_BY_REPORT_TYPE, joinDetails } from './labels';
import { isSigned, selectTenantSummary } from './selectors';
import { useInlineDate } from './useInlineDate';

function getStatusChip(inspection, syncState) {
  if (syncState === 'rejected') return { status: 'rejected', tone: 'late', icon: 'alert-circle' };
  if (isSigned(inspection)) return { status: 'signed', tone: 'paid', icon: 'check-circle' };
  if (inspection.conflictOfId) return { status: 'copy', tone: 'partial', icon: 'content-copy' };
  if (inspection.signatures.length > 0) return { status: 'signing', tone: 'due', icon: 'draw' };
  return { status: 'draft', tone: 'neutral', icon: 'pencil-outline' };
}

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
  const syncState = useSelector((state) => selectRecordSyncState(state, inspection.id));
  const reportType = getReportType(inspection);
  const { status, ...chip } = getStatusChip(inspection, syncState);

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
        </View>
      }
      trailing={<Chip {...chip} label={t(`status.${status}`)} />}
      onPress={() => navigation.navigate('InspectionEditor', { inspectionId: inspection.id })}
    />
  );
});
