import { useTranslation } from 'react-i18next';

import { Divider, ValueRow } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';

/** Shows a result of selectRentSummary under a divider, or nothing when no rent is expected. */
export function RentSummaryRows({ summary: { hasActiveLease, monthlyCents, owedCents, status } }) {
  const { t } = useTranslation('records');
  const { formatCents } = useFormatters();
  if (!status) return null;
  return (
    <>
      <Divider className="my-3" />
      {hasActiveLease && <ValueRow label={t('monthlyRent')} value={formatCents(monthlyCents)} />}
      {owedCents > 0 ? (
        <ValueRow
          label={t('balanceDue')}
          value={formatCents(owedCents)}
          color={status === 'late' ? 'late' : 'text'}
        />
      ) : (
        <ValueRow label={t('balance')} value={t('upToDate')} color="paid" />
      )}
    </>
  );
}
