import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../../components';
import { selectRecords } from '../../../sync';

function selectEmptyReason(state) {
  if (selectRecords(state, 'leases').length > 0) return 'noRent';
  const hasProperty = selectRecords(state, 'properties').some(({ archived }) => !archived);
  return hasProperty ? 'noLease' : 'noProperty';
}

export function HomeEmptyState() {
  const { t } = useTranslation('rent');
  const navigation = useNavigation();
  const reason = useSelector(selectEmptyReason);

  return (
    <EmptyState
      illustration="property"
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      actionLabel={t(`empty.${reason}.action`)}
      actionIcon="plus"
      onAction={() => navigation.navigate(reason === 'noProperty' ? 'PropertyForm' : 'LeaseForm')}
    />
  );
}
