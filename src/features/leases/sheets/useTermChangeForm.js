import { useState } from 'react';
import { useSelector } from 'react-redux';

import { buildTermChange, getTermOn } from '../../../domain/leaseTerms';
import { useZodForm } from '../../../hooks/useZodForm';
import { selectNextChangeDate } from '../leaseSelectors';
import { useLeaseUpdate } from '../useLeaseUpdate';

/** A form that changes fields of a term from a date. getValues(term) gives their initial values. */
export function useTermChangeForm(lease, schema, getValues) {
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  const effectiveDate = useSelector((state) => selectNextChangeDate(state, lease));
  const [initialTerm] = useState(getTermOn(lease, effectiveDate));
  const form = useZodForm(schema, { ...getValues(initialTerm), effectiveDate });

  // Only edited fields change. When the date alone was edited, the shown values apply from it.
  function buildChange(values) {
    const change = buildTermChange(initialTerm, values);
    return change.effectiveDate
      ? change
      : buildTermChange(getTermOn(lease, values.effectiveDate), values);
  }

  return {
    form,
    buildChange,
    saveValues: (values, confirm) => saveLeaseChanges(buildChange(values), confirm),
  };
}
