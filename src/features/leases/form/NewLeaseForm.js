import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FormScreen } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useZodForm } from '../../../hooks/useZodForm';
import { createLease } from '../leaseThunks';
import { FirstPeriodPreview } from './FirstPeriodPreview';
import { LeaseFields } from './LeaseFields';
import { getNewLeaseValues, leaseSchema } from './leaseSchema';
import { useEarlierMonthsOffer } from './useEarlierMonthsOffer';

export function NewLeaseForm({ propertyId, tenantId }) {
  const { t } = useTranslation('leases');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const today = useToday();
  const form = useZodForm(leaseSchema, getNewLeaseValues({ propertyId, tenantId, today }));
  const { offerEarlierMonths, earlierMonthsSheet } = useEarlierMonthsOffer();

  async function saveLease(values) {
    const leaseId = await dispatch(createLease(values));
    await offerEarlierMonths(leaseId);
    navigation.replace('LeaseDetail', { leaseId });
  }

  return (
    <FormScreen
      title={t('form.newTitle')}
      leading="close"
      form={form}
      submitLabel={t('form.create')}
      errorNamespace="leases"
      onSubmit={saveLease}
    >
      <LeaseFields preview={<FirstPeriodPreview />} />
      {earlierMonthsSheet}
    </FormScreen>
  );
}
