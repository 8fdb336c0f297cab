import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, FooterActions, useConfirm } from '../../components';
import { selectDocumentSendState, selectTenantsToFix } from './selectors';
import { useSendDocument } from './useSendDocument';
import { useShareDocument } from './useShareDocument';

const BLOCKED_STATES = ['waiting', 'queued', 'rejected', 'void'];
const SEND_LABEL_KEYS = {
  sent: 'send.resend',
  bounced: 'send.resend',
  failed: 'common:actions.retry',
};

function ShareButton({ documentId }) {
  const { t } = useTranslation();
  const share = useShareDocument();
  const [isSharing, setIsSharing] = useState(false);

  async function sharePdf() {
    setIsSharing(true);
    await share(documentId);
    setIsSharing(false);
  }

  return (
    <Button
      label={t('actions.share')}
      icon="export-variant"
      variant="secondary"
      loading={isSharing}
      onPress={sharePdf}
    />
  );
}

function SendButton({ document, sendState }) {
  const { t } = useTranslation('documents');
  const confirm = useConfirm();
  const send = useSendDocument();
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
    await send({ documentId: document.id, resend: sendState !== 'unsent' });
  }

  return (
    <Button
      label={t(
        isFixingAddress ? 'send.fixAddress' : (SEND_LABEL_KEYS[sendState] ?? 'common:actions.send'),
      )}
      icon={isFixingAddress ? 'email-edit-outline' : 'send'}
      disabled={BLOCKED_STATES.includes(sendState)}
      onPress={sendOrResend}
    />
  );
}

export function DocumentFooter({ document, onReissue }) {
  const { t } = useTranslation('documents');
  const sendState = useSelector((state) => selectDocumentSendState(state, document.id));
  const isVoid = Boolean(document.voidedAt);
  const isSendDisabled = !isVoid && BLOCKED_STATES.includes(sendState);
  return (
    <FooterActions hint={isSendDisabled && t(`send.blocked.${sendState}`)}>
      <ShareButton documentId={document.id} />
      {!isVoid && <SendButton document={document} sendState={sendState} />}
      {isVoid && onReissue && (
        <Button label={t('reissue.action')} icon="file-refresh-outline" onPress={onReissue} />
      )}
    </FooterActions>
  );
}
