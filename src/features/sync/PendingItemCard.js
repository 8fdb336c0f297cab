import { useTranslation } from 'react-i18next';

import { Card, Chip, Row } from '../../components';
import { FailureNotice } from './FailureNotice';
import { RejectionNotice } from './RejectionNotice';
import { isFlagged } from './selectors';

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

export function PendingItemCard({ item }) {
  const { t } = useTranslation('sync');
  const { subject, operations, rejectedOperation, failingOperation } = item;
  const steps = [...new Set(operations.map(getStepKey))].map((key) =>
    t([`steps.${key}`, 'steps.other']),
  );

  return (
    <Card padded={false} className={`mb-2.5 px-4 ${isFlagged(item) ? 'pb-4' : ''}`}>
      <Row
        icon={ICONS_BY_COLLECTION[subject.collection] ?? 'file-document-outline'}
        title={subject.title || steps[0]}
        subtitle={(subject.title ? steps : steps.slice(1)).join(' · ') || null}
        trailing={
          !isFlagged(item) && <Chip tone="partial" icon="clock-outline" label={t('waiting')} />
        }
      />
      {failingOperation ? (
        <FailureNotice operation={failingOperation} />
      ) : (
        rejectedOperation && <RejectionNotice operation={rejectedOperation} />
      )}
    </Card>
  );
}
