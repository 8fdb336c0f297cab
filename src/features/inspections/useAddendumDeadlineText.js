import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getAddendumDeadline } from '../../domain/inspections/signing';
import { selectIsHousingLease } from '../leases/leaseSelectors';
import { useInlineDate } from './useInlineDate';

/** Describes, as of `date`, the tenant's time to ask for an addendum. Only housing has a deadline. */
export function useAddendumDeadlineText(entry, date) {
  const { t } = useTranslation('inspections');
  const formatDate = useInlineDate();
  const isHousing = useSelector((state) => selectIsHousingLease(state, entry.leaseId));
  if (!isHousing) return t('addendum.noDeadline');

  const deadline = getAddendumDeadline(entry);
  return t(date > deadline ? 'addendum.late' : 'addendum.open', { date: formatDate(deadline) });
}
