import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';

export function StaleSignaturesNotice() {
  const { t } = useTranslation('inspections');
  return (
    <Notice
      tone="partial"
      icon="alert-circle-outline"
      title={t('signature.stale.title')}
      message={t('signature.stale.message')}
    />
  );
}
