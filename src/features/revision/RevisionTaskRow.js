import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Row } from '../../components';
import { getCurrentRevisionDate } from '../../domain/rentRevision';
import { useNearDate } from '../../hooks/useNearDate';
import { useToday } from '../../hooks/useToday';
import { getKindIcon } from '../documents/kinds';
import { selectLeaseSubject } from '../leases/leaseSelectors';

export function RevisionTaskRow({ lease }) {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const formatNearDate = useNearDate();
  const today = useToday();
  const leaseTitle = useSelector((state) => selectLeaseSubject(state, lease).title);
  const revisionDate = getCurrentRevisionDate(lease.revisionDate, today);

  return (
    <Row
      chevron
      icon={getKindIcon('rentRevision')}
      title={t(revisionDate < today ? 'home.since' : 'home.on', {
        date: formatNearDate(revisionDate),
      })}
      subtitle={leaseTitle}
      onPress={() => navigation.navigate('RentRevision', { leaseId: lease.id })}
    />
  );
}
