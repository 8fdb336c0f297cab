import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { getTenantInitials, summarizeTenantNames } from '../../../domain/tenants';
import { useFormatters } from '../../../hooks/useFormatters';
import { selectRecordSyncState, selectToday } from '../../../sync';
import { selectRentPeriod } from '../../leases/periodSelectors';
import { selectTenants } from '../../tenants/selectors';
import { selectDisplayStatus, selectPeriodPropertyLabel, selectReceiptState } from '../selectors';
import { getPeriodNote } from './periodNote';
import { RentCard } from './RentCard';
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
    <RentCard
      initials={initials}
      title={title}
      amount={amount}
      status={status}
      propertyLabel={propertyLabel}
      note={note}
      noteColor={hasProblem ? 'late' : 'muted'}
      onPress={() =>
        !isSwiping.get() && navigation.navigate('RentPeriodDetail', { rentPeriodId: period.id })
      }
      accessibilityLabel={[title, propertyLabel, amount, statusLabel, note].join(', ')}
      accessibilityActions={action ? [{ name: 'advance', label: action.label }] : []}
      onAccessibilityAction={() => action.run()}
    />
  );

  return (
    <View className="mb-2.5">
      <SwipeAction rowId={period.id} action={action} renderRow={renderRow} />
    </View>
  );
}

export const RentRow = memo(function RentRow({ rentPeriodId, viewedMonth }) {
  const data = useSelector((state) => selectRowData(state, rentPeriodId), shallowEqual);
  return data && <RentRowContent data={data} viewedMonth={viewedMonth} />;
});
