import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormCard, FormScreen, ScreenIntro } from '../../components';
import { useStateAtMount } from '../../hooks/useStateAtMount';
import { selectLandlord, selectRecord } from '../../sync';
import { ProfileFields } from '../profile/ProfileFields';
import { SignatureField } from '../profile/SignatureField';
import { useProfileForm } from '../profile/useProfileForm';
import { PropertyFields } from '../properties';
import { usePropertyForm } from '../properties/usePropertyForm';
import { TenantFields } from '../tenants';
import { useTenantForm } from '../tenants/useTenantForm';
import { selectOnlyRecord } from './selectors';

/** Returns the record that the step opened on, so that a pull cannot redirect its save. */
function useStepRecord(collection) {
  const recordId = useStateAtMount((state) => selectOnlyRecord(state, collection)?.id);
  return useSelector((state) => selectRecord(state, collection, recordId));
}

/** `onDone` receives the result of `saveValues`. */
function StepForm({ name, form, saveValues, screenProps, onDone, children }) {
  const { t } = useTranslation('onboarding');
  return (
    <FormScreen
      {...screenProps}
      form={form}
      onSubmit={async (values) => onDone(await saveValues(values))}
    >
      <ScreenIntro title={t(`${name}.title`)} message={t(`${name}.message`)} />
      {children}
    </FormScreen>
  );
}

export function ProfileStep(stepProps) {
  const profileForm = useProfileForm(useSelector(selectLandlord));
  return (
    <StepForm name="profile" {...profileForm} {...stepProps}>
      <FormCard>
        <ProfileFields />
      </FormCard>
      <SignatureField />
    </StepForm>
  );
}

export function TenantStep(stepProps) {
  const tenantForm = useTenantForm(useStepRecord('tenants'));
  return (
    <StepForm name="tenant" {...tenantForm} {...stepProps}>
      <FormCard>
        <TenantFields />
      </FormCard>
    </StepForm>
  );
}

export function PropertyStep(stepProps) {
  const propertyForm = usePropertyForm(useStepRecord('properties'));
  return (
    <StepForm name="property" {...propertyForm} {...stepProps}>
      <FormCard>
        <PropertyFields />
      </FormCard>
    </StepForm>
  );
}
