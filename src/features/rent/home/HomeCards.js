import { useSelector } from 'react-redux';

import { selectRecords } from '../../../sync';
import { YearlyTasks } from '../../letters/YearlyTasks';
import { PermissionHint } from '../../notifications/PermissionNotice';
import { ChecklistCard } from '../../onboarding/ChecklistCard';
import { selectIsChecklistOpen } from '../../onboarding/selectors';
import { SubscriptionNotice } from '../../subscription/SubscriptionNotice';
import { PendingBanner } from '../../sync/PendingBanner';
import { FlaggedTenantsNotice } from './FlaggedTenantsNotice';
import { MonthSummaryCard } from './MonthSummaryCard';

/** The cards above the rent rows. Each one renders nothing when it has nothing to say. */
export function HomeCards({ month, onMonthChange }) {
  const showsSummary = useSelector(
    (state) => selectRecords(state, 'leases').length > 0 || !selectIsChecklistOpen(state),
  );

  return (
    <>
      {showsSummary && <MonthSummaryCard month={month} onMonthChange={onMonthChange} />}
      <ChecklistCard raised={!showsSummary} />
      <PendingBanner />
      <SubscriptionNotice />
      <FlaggedTenantsNotice />
      <YearlyTasks />
      <PermissionHint />
    </>
  );
}
