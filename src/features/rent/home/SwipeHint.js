import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { selectHasIssuedReceipt } from './homeSelectors';

/** Teaches the gesture until the account's first receipt. */
export function SwipeHint() {
  const { t } = useTranslation('rent');
  const hasIssuedReceipt = useSelector(selectHasIssuedReceipt);
  if (hasIssuedReceipt) return null;
  return <Notice icon="gesture-swipe-right" title={t('hint.title')} message={t('hint.message')} />;
}
