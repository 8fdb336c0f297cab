import { useTranslation } from 'react-i18next';

import { Chip } from '../../components';
import { RecordChip } from '../records/RecordChip';

export function PropertyChip({ property, rentStatus }) {
  const { t } = useTranslation('properties');
  return (
    <RecordChip
      record={property}
      rentStatus={rentStatus}
      fallback={<Chip icon="key-outline" label={t('vacant')} />}
    />
  );
}
