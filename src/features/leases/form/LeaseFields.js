import { useTranslation } from 'react-i18next';

import { FormCard, SectionHeader } from '../../../components';
import { AutoSendFields } from './AutoSendFields';
import { PropertyField } from './PropertyField';
import { RentFields } from './RentFields';
import { OptionalEndDateField, ScheduleFields } from './ScheduleFields';
import { TenantsField } from './TenantsField';

/** Every field of a lease. children follow the rent and the dates. */
export function LeaseFields({ isPropertyLocked = false, children }) {
  const { t } = useTranslation('leases');
  return (
    <>
      <FormCard>
        <PropertyField disabled={isPropertyLocked} />
        <TenantsField />
      </FormCard>
      <SectionHeader title={t('form.rentSection')} />
      <FormCard>
        <RentFields />
        <ScheduleFields />
        <OptionalEndDateField />
      </FormCard>
      {children}
      <SectionHeader title={t('autoSend.title')} />
      <AutoSendFields hasLeadDaysField />
    </>
  );
}
