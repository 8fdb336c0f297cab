import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

/** States what a change leaves on `month`. A negative `remainingCents` is an excess. */
export function BalanceNotice({ month, remainingCents }) {
  const { t } = useTranslation('rent');
  const { formatCents, formatMonth } = useFormatters();
  const values = {
    amount: formatCents(Math.abs(remainingCents)),
    month: formatMonth(month, 'name'),
  };

  if (remainingCents === 0) return <Notice tone="paid" message={t('balance.settled', values)} />;
  if (remainingCents > 0) {
    return <Notice tone="partial" icon="circle-half-full" message={t('balance.left', values)} />;
  }
  return <Notice tone="due" icon="cash-refund" message={t('balance.excess', values)} />;
}
