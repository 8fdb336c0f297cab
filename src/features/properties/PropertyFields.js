import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DecimalField, FieldRow, SelectField, SwitchField, TextField } from '../../components';
import { getPropertyIcon, PROPERTY_TYPES } from './propertyTypes';

/** The main fields of propertySchema, for a FormCard or a BottomSheet. */
export function PropertyFields() {
  const { t } = useTranslation('properties');
  const isParking = useWatch({ name: 'type' }) === 'parking';
  const typeOptions = PROPERTY_TYPES.map((type) => ({
    value: type,
    label: t(`types.${type}`),
    icon: getPropertyIcon(type),
  }));
  return (
    <>
      <TextField
        name="label"
        label={t('fields.label')}
        placeholder={t('fields.labelPlaceholder')}
        autoComplete="off"
        nextField="address"
      />
      <TextField
        name="address"
        label={t('fields.address')}
        placeholder={t('common:addressPlaceholder')}
        autoComplete="off"
        multiline
      />
      <FieldRow>
        <SelectField name="type" label={t('fields.type')} options={typeOptions} />
        <DecimalField name="surfaceM2" label={t('fields.surface')} suffix="m²" />
      </FieldRow>
      {!isParking && (
        <View className="-my-2">
          <SwitchField
            name="furnished"
            label={t('fields.furnished')}
            description={t('fields.furnishedHint')}
          />
        </View>
      )}
    </>
  );
}
