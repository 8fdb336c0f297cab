import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormSheet, PickerInput, useField } from '../../../components';
import { formatAddressLine, getPropertyIcon, PropertyFields } from '../../properties';
import { selectSortedProperties } from '../../properties/selectors';
import { usePropertyForm } from '../../properties/usePropertyForm';
import { RecordPicker } from './RecordPicker';

function NewPropertySheet({ onClosed }) {
  const { t } = useTranslation('leases');
  const { form, saveValues } = usePropertyForm();
  return (
    <FormSheet
      form={form}
      title={t('picker.newProperty')}
      submitLabel={t('picker.addProperty')}
      onSubmit={saveValues}
      onClosed={onClosed}
    >
      <PropertyFields />
    </FormSheet>
  );
}

function toOption({ id, label, address, type }) {
  return {
    value: id,
    label,
    description: formatAddressLine(address),
    icon: getPropertyIcon(type),
  };
}

export function PropertyField({ disabled = false }) {
  const { t } = useTranslation('leases');
  const { value: propertyId, error, onChange } = useField('propertyId');
  const properties = useSelector(selectSortedProperties);
  const options = properties.filter((property) => !property.archived).map(toOption);

  return (
    <RecordPicker
      title={t('fields.property')}
      options={options}
      value={propertyId}
      newRecordLabel={t('picker.newProperty')}
      NewRecordSheet={NewPropertySheet}
      onSelect={onChange}
    >
      {(openPicker) => (
        <PickerInput
          label={t('fields.property')}
          text={properties.find(({ id }) => id === propertyId)?.label}
          placeholder={t(options.length > 0 ? 'picker.chooseProperty' : 'picker.addFirstProperty')}
          icon={options.length > 0 ? 'chevron-down' : 'plus'}
          error={error}
          hint={disabled && t('fields.propertyLocked')}
          disabled={disabled}
          onPress={openPicker}
        />
      )}
    </RecordPicker>
  );
}
