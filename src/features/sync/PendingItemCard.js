import { useTranslation } from 'react-i18next';

import { Card, Chip, Row } from '../../components';
import { RejectionNotice } from './RejectionNotice';

const ICONS_BY_COLLECTION = {
  landlords: 'account-outline',
  properties: 'office-building-outline',
  tenants: 'account-group-outline',
  leases: 'file-sign',
  rentPeriods: 'cash-multiple',
  notifications: 'bell-outline',
  inspections: 'clipboard-check-outline',
};

/** Returns the translation key for what `operation` does, such as `payments` or `send`. */
function getStepKey({ method, url }) {
  const [, resource, , action] = url.split('/');
  if (method === 'DELETE') return 'delete';
  return ['send', 'void', 'sign'].includes(action) ? action : resource;
}

export function PendingItemCard({ item: { subject, operations, rejectedOperation } }) {
  const { t } = useTranslation('sync');
  const steps = [...new Set(operations.map(getStepKey))].map((key) =>
    t([`steps.${key}`, 'steps.other']),
  );

  return (
    <Card padded={false} className={`mb-2.5 px-4 ${rejectedOperation ? 'pb-4' : ''}`}>
      <Row
        icon={ICONS_BY_COLLECTION[subject.collection] ?? 'file-document-outline'}
        title={subject.title || steps[0]}
        subtitle={(subject.title ? steps : steps.slice(1)).join(' · ') || null}
        trailing={
          !rejectedOperation && <Chip tone="partial" icon="clock-outline" label={t('waiting')} />
        }
      />
      {rejectedOperation && <RejectionNotice operation={rejectedOperation} />}
    </Card>
  );
}
