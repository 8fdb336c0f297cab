import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormCard, FormScreen, MissingRecordScreen, Text } from '../../components';
import { PropertyFields } from '../../features/properties';
import { PropertyExtraFields } from '../../features/properties/PropertyExtraFields';
import { usePropertyForm } from '../../features/properties/usePropertyForm';
import { RejectedNotice } from '../../features/sync/RejectedNotice';
import { selectRecord } from '../../sync';

export function PropertyFormScreen({ navigation, route }) {
  const propertyId = route.params?.propertyId;
  const { t } = useTranslation('properties');
  const property = useSelector((state) => selectRecord(state, 'properties', propertyId));
  const { form, saveValues } = usePropertyForm(property);

  async function submitValues(values) {
    const savedId = await saveValues(values);
    if (propertyId) navigation.goBack();
    else navigation.replace('PropertyDetail', { propertyId: savedId });
  }

  if (propertyId && !property) return <MissingRecordScreen title={t('editTitle')} />;
  return (
    <FormScreen
      overlap
      title={t(property ? 'editTitle' : 'newTitle')}
      form={form}
      onSubmit={submitValues}
    >
      <FormCard raised>
        <PropertyFields />
      </FormCard>
      <RejectedNotice recordId={propertyId} />
      <PropertyExtraFields />
      {property && (
        <Text variant="secondary" className="px-4 pt-1 text-center">
          {t('records:editNote')}
        </Text>
      )}
    </FormScreen>
  );
}
