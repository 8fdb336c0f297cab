import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { BottomSheet, DividedList, IconDisc, Text } from '../../components';
import { formatTime, toDateString } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { selectSendLogs, selectSendLogState } from './selectors';
import { SEND_STATE_STYLES } from './SendStateChip';

function HistoryEntry({ icon, tone, title, children }) {
  return (
    <View accessible className="flex-row gap-3 py-3">
      <IconDisc icon={icon} tone={tone} />
      <View className="flex-1 gap-px">
        <Text variant="label">{title}</Text>
        {children}
      </View>
    </View>
  );
}

function InstantText({ instant }) {
  const { t } = useTranslation('documents');
  const { formatDate } = useFormatters();
  const values = { date: formatDate(toDateString(instant)), time: formatTime(instant) };
  return <Text variant="secondary">{t('history.instant', values)}</Text>;
}

function SendLogEntry({ sendLog }) {
  const { t } = useTranslation('documents');
  const sendState = useSelector((state) => selectSendLogState(state, sendLog));
  const { automatic, attempts, bouncedEmails, nextAttemptAt, toEmails } = sendLog;
  const titleKey = sendState === 'sent' && automatic ? 'sentAutomatically' : sendState;
  return (
    <HistoryEntry {...SEND_STATE_STYLES[sendState]} title={t(`history.states.${titleKey}`)}>
      <InstantText instant={sendLog.sentAt ?? sendLog.createdAt} />
      {toEmails.map((email) =>
        bouncedEmails.includes(email) ? (
          <Text key={email} variant="secondary" color="late">
            {t('history.bouncedAddress', { email })}
          </Text>
        ) : (
          <Text key={email} variant="secondary" color="text">
            {email}
          </Text>
        ),
      )}
      {sendState === 'failed' && (
        <Text variant="secondary" color="late">
          {t('history.failedAttempts', { count: attempts })}
        </Text>
      )}
      {sendState === 'queued' && attempts > 0 && nextAttemptAt && (
        <Text variant="secondary" color="partial">
          {t('history.nextAttempt', { time: formatTime(nextAttemptAt) })}
        </Text>
      )}
    </HistoryEntry>
  );
}

/** Lists what happened to a document, newest first. */
export function SendHistorySheet({ document, visible, onClose }) {
  const { t } = useTranslation('documents');
  const sendLogs = useSelector((state) => selectSendLogs(state, document.id));
  return (
    <BottomSheet visible={visible} title={t('history.title')} onClose={onClose}>
      <View>
        <DividedList>
          {document.voidedAt && (
            <HistoryEntry {...SEND_STATE_STYLES.void} title={t('history.voided')}>
              <InstantText instant={document.voidedAt} />
            </HistoryEntry>
          )}
          {sendLogs.map((sendLog) => (
            <SendLogEntry key={sendLog.id} sendLog={sendLog} />
          ))}
          <HistoryEntry icon="file-document-outline" tone="accent" title={t('history.issued')}>
            <InstantText instant={document.createdAt} />
            {sendLogs.length === 0 && <Text variant="secondary">{t('history.neverSent')}</Text>}
          </HistoryEntry>
        </DividedList>
      </View>
    </BottomSheet>
  );
}
