import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Card, Row, showErrorSnackbar } from '../../components';
import { sumCents } from '../../domain/money';
import { listReminderPeriods } from '../../domain/overdueReminder';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToday } from '../../hooks/useToday';
import {
  selectDocumentSendState,
  SendStateChip,
  useDocumentGate,
  useSendDocument,
} from '../documents';
import { getKindIcon } from '../documents/kinds';
import { selectIsHousingLease } from '../leases/leaseSelectors';
import { selectLeasePeriods } from '../leases/periodSelectors';
import { useLeaseFormatters } from '../leases/useLeaseFormatters';
import { issueOverdueReminder } from './reminderThunks';
import { selectLatestReminder } from './selectors';

/** Returns `sendReminder()`, which issues a reminder unless documentId is given, and emails it. */
function useReminderSend(rentPeriodId, documentId) {
  const dispatch = useDispatch();
  const ensureCanIssue = useDocumentGate();
  const sendDocument = useSendDocument();

  const { run } = useAsyncAction(async () => {
    try {
      if (!documentId && !(await ensureCanIssue())) return;
      await sendDocument({
        documentId: documentId ?? (await dispatch(issueOverdueReminder(rentPeriodId))),
      });
    } catch (error) {
      showErrorSnackbar(error, 'rent');
    }
  });
  return run;
}

/** Offers a late period's reminder in one tap, once a day for the same amount. */
export function OverdueReminderCard({ period }) {
  const { t } = useTranslation('rent');
  const navigation = useNavigation();
  const { formatCents, formatNearDate } = useLeaseFormatters();
  const today = useToday();
  const leasePeriods = useSelector((state) => selectLeasePeriods(state, period.leaseId));
  const latest = useSelector((state) => selectLatestReminder(state, period));
  const isUnsent = useSelector((state) => selectDocumentSendState(state, latest?.id) === 'unsent');
  const isHousing = useSelector((state) => selectIsHousingLease(state, period.leaseId));
  const latePeriods = listReminderPeriods(period, leasePeriods);
  const amountDueCents = sumCents(latePeriods, 'balanceCents');
  const isCurrent = latest?.issuedOn === today && latest.snapshot.amountDueCents === amountDueCents;
  const sendReminder = useReminderSend(period.id, isCurrent ? latest.id : undefined);
  const summary = t('reminder.summary', {
    count: latePeriods.length,
    amount: formatCents(amountDueCents),
  });

  if (isCurrent && !isUnsent) {
    return (
      <Card padded={false} className="px-4">
        <Row
          icon={getKindIcon('overdueReminder')}
          title={t('reminder.today')}
          subtitle={summary}
          trailing={<SendStateChip documentId={latest.id} />}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: latest.id })}
        />
      </Card>
    );
  }

  const hasRemindedThisMonth =
    !isUnsent && latest.snapshot.arrears.some(({ month }) => month === period.month);
  return (
    <Card padded={false} className="px-4 pb-4 pt-1">
      <Row
        icon={getKindIcon('overdueReminder')}
        title={summary}
        subtitle={
          hasRemindedThisMonth
            ? t('reminder.last', { date: formatNearDate(latest.issuedOn) })
            : t(isHousing ? 'reminder.housingDescription' : 'reminder.description')
        }
      />
      <Button
        variant="tint"
        size="small"
        icon="send"
        label={t('reminder.send')}
        onPress={sendReminder}
      />
    </Card>
  );
}
