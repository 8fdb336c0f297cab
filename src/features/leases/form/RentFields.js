import { useTranslation } from 'react-i18next';

import { AmountField, FieldRow } from '../../../components';

export function RentFields() {
  const { t } = useTranslation('leases');
  return (
    <FieldRow>
      <AmountField name="rentCents" label={t('fields.rent')} nextField="chargesCents" />
      <AmountField name="chargesCents" label={t('fields.charges')} placeholder="0" />
    </FieldRow>
  );
}
