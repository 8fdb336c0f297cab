import { useState } from 'react';

import { getChangedFields } from '../../sync';

/**
 * Returns getEditedValues(values), which keeps what the user changed since the form opened on
 * `record`. A field that another phone changes in the meantime is therefore not overwritten.
 */
export function useEditedValues(record) {
  const [initialRecord] = useState(record);
  return (values) => (initialRecord ? getChangedFields(initialRecord, values) : values);
}
