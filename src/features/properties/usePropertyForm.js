import { useDispatch } from 'react-redux';

import { useFormatters } from '../../hooks/useFormatters';
import { useZodForm } from '../../hooks/useZodForm';
import { useEditedValues } from '../records/useEditedValues';
import { getPropertyFormValues, propertySchema } from './propertySchema';
import { saveProperty } from './propertyThunks';

/** A form for `property`, or for a new one. saveValues(values) resolves to the property's id. */
export function usePropertyForm(property) {
  const dispatch = useDispatch();
  const { language } = useFormatters();
  const form = useZodForm(propertySchema, getPropertyFormValues(property, language));
  const getEditedValues = useEditedValues(property);
  const saveValues = (values) =>
    dispatch(saveProperty({ propertyId: property?.id, values: getEditedValues(values) }));
  return { form, saveValues };
}
