import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { FormCard, FormScreen, ScreenIntro } from '../../components';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { AutoSendFields } from './form/AutoSendFields';
import { FirstPeriodPreview } from './form/FirstPeriodPreview';
import { getNewLeaseValues, leaseSchema } from './form/leaseSchema';
import { RentFields } from './form/RentFields';
import { ScheduleFields } from './form/ScheduleFields';
import { TenantsField } from './form/TenantsField';
import { useEarlierMonthsOffer } from './form/useEarlierMonthsOffer';
import { createLease } from './leaseThunks';

/** The short lease form of onboarding. Without tenantId it also asks for the tenant. */
export function OnboardingLeaseStep({ propertyId, tenantId, screenProps, onDone }) {
  const { t } = useTranslation('leases');
  const dispatch = useDispatch();
  const today = useToday();
  const form = useZodForm(leaseSchema, getNewLeaseValues({ propertyId, tenantId, today }));
  const { offerEarlierMonths, earlierMonthsSheet } = useEarlierMonthsOffer();
  const hasTenantsField = form.formState.defaultValues.tenantIds.length === 0;

  async function saveLease(values) {
    const leaseId = await dispatch(createLease(values));
    await offerEarlierMonths(leaseId);
    await onDone();
  }

  return (
    <FormScreen {...screenProps} form={form} errorNamespace="leases" onSubmit={saveLease}>
      <ScreenIntro title={t('onboardingTitle')} />
      {hasTenantsField && (
        <FormCard>
          <TenantsField />
        </FormCard>
      )}
      <FormCard>
        <RentFields />
        <ScheduleFields />
      </FormCard>
      <AutoSendFields />
      <FirstPeriodPreview />
      {earlierMonthsSheet}
    </FormScreen>
  );
}
