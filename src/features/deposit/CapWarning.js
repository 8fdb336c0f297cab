import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { getDepositCapCents } from '../../domain/deposit';
import { useFormatters } from '../../hooks/useFormatters';

/** Renders nothing unless depositCents is above the legal cap. */
export function CapWarning({ lease, property, depositCents }) {
  const { t } = useTranslation('deposit');
  const { formatCents } = useFormatters();
  const capCents = property && getDepositCapCents(lease, property);
  if (!capCents || !(depositCents > capCents)) return null;

  return (
    <Notice
      tone="partial"
      title={t('cap.title', { amount: formatCents(capCents) })}
      message={t(property.furnished ? 'cap.furnished' : 'cap.unfurnished')}
    />
  );
}
