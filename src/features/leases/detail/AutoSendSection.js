import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { Notice, RowGroup, SectionHeader, showErrorSnackbar, SwitchRow } from '../../../components';
import { getNextNotice, getNextSendDate } from '../../../domain/automaticNotices';
import { isSubscriptionActive } from '../../../domain/subscription';
import { useAdapters } from '../../../hooks/useAdapters';
import { selectSubscription } from '../../../sync';
import { MissingEmailNotice } from '../form/MissingEmailNotice';
import { selectCurrentTerm, selectMonthsWithoutNotice } from '../leaseSelectors';
import { useLeaseFormatters } from '../useLeaseFormatters';
import { useLeaseUpdate } from '../useLeaseUpdate';

function useNoticeDescription(lease, isPaused) {
  const { t } = useTranslation('leases');
  const { clock } = useAdapters();
  const { formatMonth, formatNearDate, formatNoticeTime } = useLeaseFormatters();
  const skippedMonths = useSelector(
    (state) => selectMonthsWithoutNotice(state, lease.id),
    shallowEqual,
  );
  if (!lease.autoSendNotice || isPaused) return formatNoticeTime(lease.noticeLeadDays);

  const notice = getNextNotice(lease, new Set(skippedMonths), getNextSendDate(clock.now()));
  if (!notice) return t('autoSend.noNextNotice');
  return t('autoSend.nextNotice', {
    date: formatNearDate(notice.sendDate),
    month: formatMonth(notice.month, 'name'),
  });
}

export function AutoSendSection({ lease }) {
  const { t } = useTranslation('leases');
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  const subscription = useSelector(selectSubscription);
  const { tenantIds } = useSelector((state) => selectCurrentTerm(state, lease.id));
  const isEnabled = lease.autoSendNotice || lease.autoSendReceipt;
  const isPaused = Boolean(subscription) && !isSubscriptionActive(subscription, clock.now());
  const noticeDescription = useNoticeDescription(lease, isPaused);
  const saveToggle = (changes) =>
    saveLeaseChanges(changes).catch((error) => showErrorSnackbar(error, 'leases'));

  return (
    <>
      <SectionHeader title={t('autoSend.title')} />
      <RowGroup>
        <SwitchRow
          label={t('autoSend.notices')}
          description={noticeDescription}
          value={lease.autoSendNotice}
          onChange={(autoSendNotice) => saveToggle({ autoSendNotice })}
        />
        <SwitchRow
          label={t('autoSend.receipts')}
          description={t('autoSend.receiptsDescription')}
          value={lease.autoSendReceipt}
          onChange={(autoSendReceipt) => saveToggle({ autoSendReceipt })}
        />
      </RowGroup>
      {isEnabled && isPaused && (
        <Notice
          tone="partial"
          icon="pause-circle-outline"
          message={t('autoSend.paused')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {isEnabled && !isPaused && <MissingEmailNotice tenantIds={tenantIds} />}
    </>
  );
}
