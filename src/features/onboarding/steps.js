import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormCard, FormScreen, ScreenIntro } from '../../components';
import { selectLandlord } from '../../sync';
import { ProfileFields } from '../profile/ProfileFields';
import { SignatureField } from '../profile/SignatureField';
import { useProfileForm } from '../profile/useProfileForm';
import { PropertyFields } from '../properties';
import { usePropertyForm } from '../properties/usePropertyForm';
import { TenantFields } from '../tenants';
import { useTenantForm } from '../tenants/useTenantForm';
import { selectOnlyRecord } from './selectors';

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
  const tenantForm = useTenantForm(useSelector((state) => selectOnlyRecord(state, 'tenants')));
  return (
    <StepForm name="tenant" {...tenantForm} {...stepProps}>
      <FormCard>
        <TenantFields />
      </FormCard>
    </StepForm>
  );
}

export function PropertyStep(stepProps) {
  const propertyForm = usePropertyForm(
    useSelector((state) => selectOnlyRecord(state, 'properties')),
  );
  return (
    <StepForm name="property" {...propertyForm} {...stepProps}>
      <FormCard>
        <PropertyFields />
      </FormCard>
    </StepForm>
  );
}
