import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Divider, Icon, Row, SelectField, TextField } from '../../components';
import { isHousing } from '../../domain/properties';
import { ENERGY_CLASSES } from './propertyTypes';

const FIELD_NAMES = ['energyClass', 'ownerName', 'ownerAddress'];

/** The optional fields of propertySchema. They start collapsed when blank, and open on an error. */
export function PropertyExtraFields() {
  const { t } = useTranslation('properties');
  const { getValues } = useFormContext();
  const { errors } = useFormState({ name: FIELD_NAMES });
  const type = useWatch({ name: 'type' });
  const [isOpen, setIsOpen] = useState(() => getValues(FIELD_NAMES).some(Boolean));
  if (!isOpen && FIELD_NAMES.some((name) => errors[name])) setIsOpen(true);

  const energyOptions = [
    { value: null, label: t('fields.energyUnknown') },
    ...ENERGY_CLASSES.map((energyClass) => ({ value: energyClass, label: energyClass })),
  ];
  return (
    <Card padded={false} className="px-4">
      <Row
        title={t('moreDetails')}
        subtitle={t('moreDetailsHint')}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View className="gap-3.5 pb-4">
          <Divider />
          <SelectField
            name="energyClass"
            label={t('fields.energyClass')}
            hint={t(isHousing({ type }) ? 'fields.housingEnergyHint' : 'fields.energyHint')}
            options={energyOptions}
            searchable={false}
          />
          <TextField
            name="ownerName"
            label={t('fields.ownerName')}
            hint={t('fields.ownerHint')}
            autoCapitalize="words"
            autoComplete="off"
            nextField="ownerAddress"
          />
          <TextField
            name="ownerAddress"
            label={t('fields.ownerAddress')}
            placeholder={t('common:addressPlaceholder')}
            autoComplete="off"
            multiline
          />
        </View>
      )}
    </Card>
  );
}
