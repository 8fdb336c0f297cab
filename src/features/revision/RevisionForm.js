import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { Button, DateField, FormCard, FormScreen, Notice } from '../../components';
import { listIndexYears } from '../../domain/rentRevision';
import { useStateAtMount } from '../../hooks/useStateAtMount';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { omitRejectedOperation } from '../../sync';
import { useDocumentGate } from '../documents';
import { selectIsHousingLease, selectLease } from '../leases/leaseSelectors';
import { useCorrectionApproval } from '../leases/useLeaseUpdate';
import { selectLastRevision, selectRevisionFormValues } from './formValues';
import { IndexFields } from './IndexFields';
import { RevisionPreview } from './RevisionPreview';
import { applyRevision, buildRevisionChanges } from './revisionThunks';
import { buildRevisionSchema } from './schemas';
import { useRevisionActions } from './useRevisionActions';

/** With `rejectedOperation`, the form corrects that revision and replaces it in the queue. */
export function RevisionForm({ lease, revision, rejectedOperation, onSkipped }) {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const store = useStore();
  const ensureCanIssue = useDocumentGate();
  const replacedOperationId = rejectedOperation?.id;
  const approveCorrections = useCorrectionApproval(lease.id, replacedOperationId);
  const { skipRevision } = useRevisionActions(lease.id);
  const { revisionDate } = revision;
  const today = useToday();
  const isLate = revisionDate < today;
  const isHousing = useSelector((state) => selectIsHousingLease(state, lease.id));
  const dateHintPrefix = isHousing ? 'form.housingDateHint' : 'form.dateHint';
  const earliestDate = isLate ? today : revisionDate;
  const indexYears = listIndexYears(revisionDate, lease.revisionQuarter);
  const lastRevision = useStateAtMount((state) =>
    selectLastRevision(state, lease, rejectedOperation),
  );
  const defaultValues = useStateAtMount((state) =>
    selectRevisionFormValues(state, { lease, revision, rejectedOperation }),
  );
  const form = useZodForm(buildRevisionSchema(lease, earliestDate), defaultValues);

  async function applyAndOpenLetter(values) {
    if (!(await ensureCanIssue())) return;
    const fields = { ...values, revisionDate, indexQuarter: lease.revisionQuarter };
    const state = omitRejectedOperation(store.getState(), replacedOperationId);
    const changes = buildRevisionChanges(selectLease(state, lease.id), fields);
    const voidDocumentIds = await approveCorrections(changes);
    if (!voidDocumentIds) return;

    const request = { leaseId: lease.id, revision: fields, voidDocumentIds, replacedOperationId };
    const documentId = await store.dispatch(applyRevision(request));
    // A correction can start from the viewer of the rejected letter, which no longer exists.
    navigation.popTo('DocumentViewer', { documentId });
  }

  async function confirmAndSkip() {
    if (await skipRevision(revisionDate)) onSkipped();
  }

  return (
    <FormScreen
      overlap
      form={form}
      title={t('title')}
      submitLabel={t('form.submit')}
      errorNamespace="revision"
      onSubmit={applyAndOpenLetter}
    >
      <RevisionPreview lease={lease} />
      {rejectedOperation && <Notice tone="partial" message={t('form.correction')} />}
      <IndexFields lease={lease} indexYears={indexYears} lastRevision={lastRevision} />
      <FormCard>
        <DateField
          name="effectiveDate"
          label={t('form.effectiveDate')}
          hint={t(`${dateHintPrefix}.${isLate ? 'late' : 'onTime'}`)}
          minimumDate={earliestDate}
          maximumDate={lease.endDate ?? undefined}
        />
      </FormCard>
      {!rejectedOperation && (
        <Button variant="text" size="small" label={t('skip.action')} onPress={confirmAndSkip} />
      )}
    </FormScreen>
  );
}
