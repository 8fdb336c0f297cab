import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Chip } from '../../components';
import { selectDocumentSendState } from './selectors';

export const SEND_STATE_STYLES = {
  unsent: { tone: 'neutral', icon: 'email-outline' },
  waiting: { tone: 'partial', icon: 'cloud-upload-outline' },
  queued: { tone: 'due', icon: 'clock-outline' },
  sent: { tone: 'paid', icon: 'check' },
  failed: { tone: 'late', icon: 'alert-circle' },
  bounced: { tone: 'late', icon: 'alert-circle' },
  rejected: { tone: 'late', icon: 'alert-circle' },
  cancelled: { tone: 'neutral', icon: 'cancel' },
  void: { tone: 'neutral', icon: 'cancel' },
};

export function SendStateChip({ documentId }) {
  const { t } = useTranslation('documents');
  const sendState = useSelector((state) => selectDocumentSendState(state, documentId));
  return <Chip {...SEND_STATE_STYLES[sendState]} label={t(`sendStates.${sendState}`)} />;
}
