import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Avatar, Card, RentStatusChip, Row, Text } from '../../../components';
import { getTenantInitials, summarizeTenantNames } from '../../../domain/tenants';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectRecordSyncState, selectToday } from '../../../sync';
import { selectTenants } from '../../documents/selectors';
import { selectRentPeriod } from '../../leases/periodSelectors';
import { selectDisplayStatus, selectPeriodPropertyLabel, selectReceiptState } from '../selectors';
import { getPeriodNote } from './periodNote';
import { SwipeAction } from './SwipeAction';
import { useRowAction } from './useRowAction';

const FAILED_RECEIPT_STATES = ['failed', 'bounced', 'rejected'];

// Every value is a primitive or a stable record, so a change to another period renders nothing.
function selectRowData(state, rentPeriodId) {
  const period = selectRentPeriod(state, rentPeriodId);
  if (!period) return null;
  const tenants = selectTenants(state, period.tenantIds);
  return {
    period,
    today: selectToday(state),
    title: summarizeTenantNames(tenants),
    initials: tenants.length > 0 ? getTenantInitials(tenants[0]) : '',
    propertyLabel: selectPeriodPropertyLabel(state, period),
    status: selectDisplayStatus(state, period),
    receiptState: selectReceiptState(state, period),
    isRejected: selectRecordSyncState(state, period.id) === 'rejected',
  };
}

function RentRowContent({ data, viewedMonth }) {
  const { period, today, title, initials, propertyLabel, status, receiptState } = data;
  const { t } = useTranslation('rent');
  const { language, formatCents } = useFormatters();
  const navigation = useNavigation();
  const action = useRowAction(period, receiptState);
  const note = getPeriodNote(data, { t, language, today, viewedMonth });
  const hasProblem = data.isRejected || FAILED_RECEIPT_STATES.includes(receiptState);
  const amount = formatCents(period.totalCents);
  const statusLabel = t(`common:rentStatus.${status}`);

  // A pointer that dragged the row also clicks it on release.
  const renderRow = (isSwiping) => (
    <Card padded={false} className="px-4 py-[3px]">
      <Row
        leading={<Avatar initials={initials} />}
        title={title}
        subtitle={
          // Two texts, so that a narrow row wraps between the label and the note.
          <View className="flex-row flex-wrap">
            <View className="max-w-full flex-row">
              <Text variant="secondary" numberOfLines={1} className="shrink">
                {propertyLabel}
              </Text>
              <Text variant="secondary">{'\u00a0·\u00a0'}</Text>
            </View>
            <Text variant="secondary" color={hasProblem ? 'late' : 'muted'} className="shrink">
              {note}
            </Text>
          </View>
        }
        trailing={
          <View className="items-end gap-1">
            <Text variant="row" weight="bold">
              {amount}
            </Text>
            <RentStatusChip status={status} />
          </View>
        }

        onPress={() =>
          !isSwiping.get() && navigation.navigate('RentPeriodDetail', { rentPeriodId: period.id })
        }
        accessibilityLabel={[title, propertyLabel, amount, statusLabel, note].join(', ')}
        accessibilityActions={action ? [{ name: 'advance', label: action.label }] : []}
        onAccessibilityAction={() => action.run()}
      />
    </Card>
  );

  return (
    <View className="mb-2.5">
      <SwipeAction action={action} testID={`swipe-${period.id}`} renderRow={renderRow} />
    </View>
  );
}

export const RentRow = memo(function RentRow({ rentPeriodId, viewedMonth }) {
  const data = useSelector((state) => selectRowData(state, rentPeriodId), shallowEqual);
  return data && <RentRowContent data={data} viewedMonth={viewedMonth} />;
});
