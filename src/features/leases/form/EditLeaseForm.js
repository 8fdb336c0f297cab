import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { FormScreen, showSnackbar } from '../../../components';
import { getTermChanges, TERM_FIELDS } from '../../../domain/leaseTerms';
import { useFormatters } from '../../../hooks/useFormatters';
import { useZodForm } from '../../../hooks/useZodForm';
import { getChangedFields } from '../../../sync';
import { RejectedNotice } from '../../sync/RejectedNotice';
import {
  selectCurrentTerm,
  selectDefaultEffectiveDate,
  selectHasLeaseHistory,
  selectIsCreateRejected,
} from '../leaseSelectors';
import { useLeaseUpdate } from '../useLeaseUpdate';
import { LeaseFields } from './LeaseFields';
import { buildLeaseEditSchema, getAmountValues, parseAmountValues } from './leaseSchema';
import { EffectiveDateField } from './ScheduleFields';

/** Whether the rent, the charges or the tenants in the form's values differ from term. */
function hasTermChanges(term, values) {
  const termValues = { tenantIds: values.tenantIds, ...parseAmountValues(values) };
  return Object.keys(getTermChanges(term, termValues)).length > 0;
}

function getLeaseChanges(initialLease, { effectiveDate, ...values }) {
  const changes = getChangedFields(initialLease, values);
  if (!TERM_FIELDS.some((field) => field in changes)) return changes;
  // A correction from the first day stays one when the start date moves too.
  return {
    ...changes,
    effectiveDate: effectiveDate === initialLease.startDate ? values.startDate : effectiveDate,
  };
}

export function EditLeaseForm({ lease }) {
  const { t } = useTranslation('leases');
  const navigation = useNavigation();
  const { formatAmountInput, formatDate } = useFormatters();
  const saveLeaseChanges = useLeaseUpdate(lease.id);
  const term = useSelector((state) => selectCurrentTerm(state, lease.id));
  const effectiveDate = useSelector((state) => selectDefaultEffectiveDate(state, lease));
  const hasHistory = useSelector((state) => selectHasLeaseHistory(state, lease.id));
  const isCreateRejected = useSelector((state) => selectIsCreateRejected(state, lease.id));
  // Changes are relative to what the form first showed, so they leave another phone's edits alone.
  const [initialLease] = useState({ ...lease, ...term });
  const form = useZodForm(buildLeaseEditSchema(initialLease), {
    ...initialLease,
    ...getAmountValues(term, formatAmountInput),
    effectiveDate: isCreateRejected ? lease.startDate : effectiveDate,
  });

  const typedValues = useWatch({ control: form.control });
  const needsEffectiveDate = !isCreateRejected && hasTermChanges(initialLease, typedValues);

  async function saveLease(values) {
    const changes = getLeaseChanges(initialLease, values);
    if (changes.effectiveDate && values.endDate && changes.effectiveDate > values.endDate) {
      form.setError('effectiveDate', { message: 'leases:errors.effective_after_end' });
      return;
    }
    if (!(await saveLeaseChanges(changes))) return;
    navigation.goBack();
    showSnackbar({ title: t('form.saved'), tone: 'success' });
  }

  return (
    <FormScreen
      title={t('form.editTitle')}
      leading="close"
      form={form}
      errorNamespace="leases"
      footerHint={
        needsEffectiveDate &&
        t('form.termChangeHint', { date: formatDate(typedValues.effectiveDate) })
      }
      onSubmit={saveLease}
    >
      <RejectedNotice recordId={lease.id} />
      <LeaseFields
        isPropertyLocked={hasHistory && !isCreateRejected}
        effectiveDateField={
          needsEffectiveDate && (
            <EffectiveDateField lease={typedValues} hint={t('form.effectiveDateHint')} />
          )
        }
      />
    </FormScreen>
  );
}
