import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState, MissingRecordScreen, Screen } from '../../components';
import { getRevision, getRevisionOpeningDate } from '../../domain/rentRevision';
import { selectLease } from '../../features/leases/leaseSelectors';
import { useStateAtMount } from '../../hooks/useStateAtMount';
import { RevisionForm } from '../../features/revision/RevisionForm';
import { selectRevision } from '../../features/revision/selectors';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { selectRecord } from '../../sync';

function UnavailableScreen({ lease, onOpenLease }) {
  const { t } = useTranslation('revision');
  const { formatDate } = useFormatters();
  const property = useSelector((state) => selectRecord(state, 'properties', lease.propertyId));
  const { status, revisionDate } = getRevision(lease, property, useToday());
  // An open revision is unavailable only while the lease has no reference quarter.
  const reason = status === 'open' ? 'unset' : status;

  return (
    <Screen title={t('title')}>
      <EmptyState
        illustration={reason === 'scheduled' ? 'done' : 'property'}
        title={t(`unavailable.${reason}.title`, { date: revisionDate && formatDate(revisionDate) })}
        message={t(`unavailable.${reason}.message`, {
          energyClass: property?.energyClass,
          date: revisionDate && formatDate(getRevisionOpeningDate(revisionDate)),
        })}
        actionLabel={t('viewLease')}
        onAction={onOpenLease}
      />
    </Screen>
  );
}

export function RentRevisionScreen({ navigation, route }) {
  const { t } = useTranslation('revision');
  const { leaseId } = route.params;
  const lease = useSelector((state) => selectLease(state, leaseId));
  // Applying the revision changes the lease, which must not redraw the form as it closes.
  const initialLease = useStateAtMount(() => lease);
  const revision = useStateAtMount((state) => lease && selectRevision(state, lease));
  const [isSkipped, setIsSkipped] = useState(false);

  if (!lease) return <MissingRecordScreen title={t('title')} />;
  if (revision?.status !== 'open' || !initialLease.revisionQuarter || isSkipped) {
    const openLease = () => navigation.popTo('LeaseDetail', { leaseId });
    return <UnavailableScreen lease={lease} onOpenLease={openLease} />;
  }
  return (
    <RevisionForm lease={initialLease} revision={revision} onSkipped={() => setIsSkipped(true)} />
  );
}
