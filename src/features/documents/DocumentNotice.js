import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components';
import { toDateString } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { selectIsOnline, selectRecordSyncState } from '../../sync';
import { RejectedNotice } from '../sync/RejectedNotice';
import { selectDocumentSendState, selectLatestSendLog, selectLiveReceipt } from './selectors';

function VoidNotice({ document }) {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const replacement = useSelector((state) =>
    document.kind === 'receipt' ? selectLiveReceipt(state, document.rentPeriodId) : undefined,
  );
  return (
    <Notice
      tone="neutral"
      icon="cancel"
      title={t('notices.void', { date: formatDate(toDateString(document.voidedAt)) })}
      message={t(replacement ? 'notices.replaced' : 'notices.voidMessage')}
      onPress={
        replacement && (() => navigation.replace('DocumentViewer', { documentId: replacement.id }))
      }
    />
  );
}

/** Shows the one state of a document that needs the landlord's attention, if any. */
export function DocumentNotice({ document }) {
  const { t } = useTranslation('documents');
  const isOnline = useSelector(selectIsOnline);
  const sendState = useSelector((state) => selectDocumentSendState(state, document.id));
  const sendLog = useSelector((state) => selectLatestSendLog(state, document.id));
  const isDocumentRejected = useSelector(
    (state) => selectRecordSyncState(state, document.id) === 'rejected',
  );

  if (sendState === 'rejected')
    return <RejectedNotice recordId={isDocumentRejected ? document.id : sendLog.id} />;
  if (sendState === 'void') return <VoidNotice document={document} />;
  if (sendState === 'bounced') {
    const { bouncedEmails } = sendLog;
    const values = { count: bouncedEmails.length, emails: bouncedEmails.join(', ') };
    return (
      <Notice
        tone="late"
        title={t('notices.bounced')}
        message={t('notices.bouncedMessage', values)}
      />
    );
  }
  if (sendState === 'failed') {
    return <Notice tone="late" title={t('notices.failed')} message={t('notices.failedMessage')} />;
  }
  if (!isOnline && (sendState === 'waiting' || !document.number)) {
    const message = t(sendState === 'waiting' ? 'notices.waiting' : 'notices.numberPending');
    return <Notice tone="partial" icon="cloud-off-outline" message={message} />;
  }
  return null;
}
