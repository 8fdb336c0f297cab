import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, FooterActions, useConfirm } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectDocumentSendState, selectIsSettledRequest, selectTenantsToFix } from './selectors';
import { useSendDocument } from './useSendDocument';
import { useShareDocument } from './useShareDocument';

const BLOCKED_STATES = ['waiting', 'queued', 'rejected'];
const SEND_LABEL_KEYS = {
  sent: 'send.resend',
  bounced: 'send.resend',
  failed: 'common:actions.retry',
};

/** Selects the reason why Send is disabled, or null. */
function selectSendBlocker(state, document) {
  const sendState = selectDocumentSendState(state, document.id);
  if (BLOCKED_STATES.includes(sendState)) return sendState;
  return selectIsSettledRequest(state, document) ? 'settled' : null;
}

function ShareButton({ documentId }) {
  const { t } = useTranslation();
  const shareDocument = useShareDocument();
  const sharing = useAsyncAction(() => shareDocument(documentId));

  return (
    <Button
      label={t('actions.share')}
      icon="export-variant"
      variant="secondary"
      loading={sharing.isRunning}
      onPress={sharing.run}
    />
  );
}

function SendButton({ document, sendState, disabled }) {
  const { t } = useTranslation('documents');
  const confirm = useConfirm();
  const sendDocument = useSendDocument();
  const hasAddressToFix = useSelector(
    (state) => selectTenantsToFix(state, document.tenantIds).length > 0,
  );
  const isFixingAddress = sendState === 'bounced' && hasAddressToFix;

  function confirmResend() {
    return confirm({
      title: t('send.resendTitle'),
      message: t('send.resendMessage'),
      confirmLabel: t('send.resend'),
    });
  }

  async function sendOrResend() {
    if (sendState === 'sent' && !(await confirmResend())) return;
    await sendDocument({ documentId: document.id, resend: sendState !== 'unsent' });
  }

  return (
    <Button
      label={t(
        isFixingAddress ? 'send.fixAddress' : (SEND_LABEL_KEYS[sendState] ?? 'common:actions.send'),
      )}
      icon={isFixingAddress ? 'email-edit-outline' : 'send'}
      disabled={disabled}
      onPress={sendOrResend}
    />
  );
}

export function DocumentFooter({ document, onReissue }) {
  const { t } = useTranslation('documents');
  const sendState = useSelector((state) => selectDocumentSendState(state, document.id));
  const isVoid = Boolean(document.voidedAt);
  const blocker = useSelector((state) => selectSendBlocker(state, document));
  return (
    <FooterActions hint={!isVoid && blocker && t(`send.blocked.${blocker}`)}>
      <ShareButton documentId={document.id} />
      {!isVoid && (
        <SendButton document={document} sendState={sendState} disabled={Boolean(blocker)} />
      )}
      {isVoid && onReissue && (
        <Button label={t('reissue.action')} icon="file-refresh-outline" onPress={onReissue} />
      )}
    </FooterActions>
  );
}
