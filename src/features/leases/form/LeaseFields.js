import { useTranslation } from 'react-i18next';

import { FormCard, SectionHeader } from '../../../components';
import { AutoSendFields } from './AutoSendFields';
import { PropertyField } from './PropertyField';
import { RentFields } from './RentFields';
import { OptionalEndDateField, ScheduleFields } from './ScheduleFields';
import { TenantsField } from './TenantsField';

/** Every field of a lease. effectiveDateField follows the amounts, and preview the dates. */
export function LeaseFields({ isPropertyLocked = false, effectiveDateField, preview }) {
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
        {effectiveDateField}
        <ScheduleFields />
        <OptionalEndDateField />
      </FormCard>
      {preview}
      <SectionHeader title={t('autoSend.title')} />
      <AutoSendFields hasLeadDaysField />
    </>
  );
}
