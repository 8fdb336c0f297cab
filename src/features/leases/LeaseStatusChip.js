import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { getLeaseStatus } from '../../domain/leases';
import { useToday } from '../../hooks/useToday';

const CHIPS = {
  active: { tone: 'paid', icon: 'check-circle' },
  upcoming: { tone: 'due', icon: 'calendar-clock-outline' },
  ended: { tone: 'neutral', icon: 'flag-checkered' },
};

export function LeaseStatusChip({ lease }) {
  const { t } = useTranslation('leases');
  const today = useToday();
  const status = lease.startDate > today ? 'upcoming' : getLeaseStatus(lease, today);
  return <Chip {...CHIPS[status]} label={t(`status.${status}`)} />;
}
