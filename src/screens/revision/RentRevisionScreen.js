import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState, MissingRecordScreen, Screen } from '../../components';
import { getRevision, getRevisionOpeningDate } from '../../domain/rentRevision';
import { selectLease } from '../../features/leases/leaseSelectors';
import { RevisionForm } from '../../features/revision/RevisionForm';
import { selectRejectedRevision, selectRevision } from '../../features/revision/selectors';
import { useFormatters } from '../../hooks/useFormatters';
import { useStateAtMount } from '../../hooks/useStateAtMount';
import { useToday } from '../../hooks/useToday';
import { omitRejectedOperation, selectRecord } from '../../sync';

function UnavailableScreen({ lease }) {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const property = useSelector((state) => selectRecord(state, 'properties', lease.propertyId));
  const { status, revisionDate } = getRevision(lease, property, useToday());
  // An open revision is unavailable only while the lease has no reference quarter.
  const reason = status === 'open' ? 'unset' : status;

  return (
    <Screen title={t('title')}>
      <EmptyState
        illustration={reason === 'scheduled' ? 'done' : 'search'}
        title={t(`unavailable.${reason}.title`, { date: revisionDate && formatDate(revisionDate) })}
        message={t(`unavailable.${reason}.message`, {
          energyClass: property?.energyClass,
          date: revisionDate && formatDate(getRevisionOpeningDate(revisionDate)),
        })}
        actionLabel={t('viewLease')}
        onAction={() => navigation.popTo('LeaseDetail', { leaseId: lease.id })}
      />
    </Screen>
  );
}

function selectFormProps(currentState, leaseId) {
  const rejectedOperation = selectRejectedRevision(currentState, leaseId);
  const state = omitRejectedOperation(currentState, rejectedOperation?.id);
  const lease = selectLease(state, leaseId);
  return { lease, revision: selectRevision(state, lease), rejectedOperation };
}

function RentRevision({ lease }) {
  // Applying the revision changes the lease, which must not redraw the form as it closes.
  const formProps = useStateAtMount((state) => selectFormProps(state, lease.id));
  const [isSkipped, setIsSkipped] = useState(false);

  if (formProps.revision.status !== 'open' || !formProps.lease.revisionQuarter || isSkipped) {
    return <UnavailableScreen lease={lease} />;
  }
  return <RevisionForm {...formProps} onSkipped={() => setIsSkipped(true)} />;
}

export function RentRevisionScreen({ route }) {
  const { t } = useTranslation('revision');
  const lease = useSelector((state) => selectLease(state, route.params.leaseId));
  // A notification can open another lease on this same route.
  return lease ? (
    <RentRevision key={lease.id} lease={lease} />
  ) : (
    <MissingRecordScreen title={t('title')} />
  );
}
