import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { announceText, Notice } from '../../components';
import { getErrorMessage } from '../../i18n/errorMessages';

const NOTICES_BY_OUTCOME = {
  activated: { tone: 'paid' },
  cancelled: { tone: 'neutral' },
  pending: { tone: 'partial', icon: 'timer-sand' },
  unconfirmed: { tone: 'partial', icon: 'cloud-sync-outline' },
  nothingToRestore: { tone: 'neutral' },
};

/** Explains `outcome`: a key of NOTICES_BY_OUTCOME, an error code, or null for no notice. */
export function OutcomeNotice({ outcome }) {
  const { t } = useTranslation('account');
  const noticeProps = NOTICES_BY_OUTCOME[outcome];
  const message =
    outcome && (noticeProps ? t(`outcomes.${outcome}`) : getErrorMessage(outcome, 'account'));

  // Notice announces an error itself.
  useEffect(() => {
    if (noticeProps) announceText(message);
  }, [message, noticeProps]);

  return message ? <Notice tone="late" {...noticeProps} message={message} /> : null;
}
