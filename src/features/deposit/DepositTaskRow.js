import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconDisc, Row } from '../../components';
import { getDepositDeadline } from '../../domain/deposit';
import { useNearDate } from '../../hooks/useNearDate';
import { useToday } from '../../hooks/useToday';
import { getKindIcon } from '../documents/kinds';
import { selectLeaseSubject } from '../leases/leaseSelectors';

export function DepositTaskRow({ lease }) {
  const { t } = useTranslation('deposit');
  const navigation = useNavigation();
  const formatNearDate = useNearDate();
  const today = useToday();
  const leaseTitle = useSelector((state) => selectLeaseSubject(state, lease).title);
  const deadline = lease.keysReturnedOn && getDepositDeadline(lease);
  const isLate = Boolean(deadline) && deadline < today;

  return (
    <Row
      chevron
      leading={
        <IconDisc icon={getKindIcon('depositStatement')} tone={isLate ? 'late' : 'accent'} />
      }
      title={
        deadline
          ? t(isLate ? 'home.late' : 'home.deadline', { date: formatNearDate(deadline) })
          : t('home.keysPending')
      }
      subtitle={leaseTitle}
      onPress={() => navigation.navigate('DepositReturn', { leaseId: lease.id })}
    />
  );
}
