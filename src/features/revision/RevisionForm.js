import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { Button, DateField, FormCard, FormScreen } from '../../components';
import { listIndexYears } from '../../domain/rentRevision';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useZodForm } from '../../hooks/useZodForm';
import { selectLease, selectNextChangeDate } from '../leases/leaseSelectors';
import { useCorrectionApproval } from '../leases/useLeaseUpdate';
import { selectLatestLetter } from '../letters/issuing';
import { useStateAtMount } from '../../hooks/useStateAtMount';
import { useDocumentGate } from '../documents';
import { IndexFields } from './IndexFields';
import { RevisionPreview } from './RevisionPreview';
import { applyRevision, buildRevisionChanges } from './revisionThunks';
import { buildRevisionSchema } from './schemas';
import { useRevisionActions } from './useRevisionActions';

function useDefaultValues(lease, { revisionDate, earliestDate }, indexYear) {
  const { formatAmountInput } = useFormatters();
  return useStateAtMount((state) => {
    const lastRevision = selectLatestLetter(state, lease.id, 'rentRevision')?.snapshot;
    const knowsPreviousIndex =
      lastRevision?.indexYear === indexYear - 1 &&
      lastRevision.indexQuarter === lease.revisionQuarter;
    return {
      indexYear,
      previousIndexHundredths: knowsPreviousIndex
        ? formatAmountInput(lastRevision.newIndexHundredths)
        : '',
      newIndexHundredths: '',
      effectiveDate:
        earliestDate === revisionDate ? revisionDate : selectNextChangeDate(state, lease),
    };
  });
}

export function RevisionForm({ lease, revision, onSkipped }) {
  const { t } = useTranslation('revision');
  const navigation = useNavigation();
  const store = useStore();
  const ensureCanIssue = useDocumentGate();
  const approveCorrections = useCorrectionApproval(lease.id);
  const { skipRevision } = useRevisionActions(lease.id);
  const { revisionDate } = revision;
  const today = useToday();
  const isLate = revisionDate < today;
  const earliestDate = isLate ? today : revisionDate;
  const indexYears = listIndexYears(revisionDate, lease.revisionQuarter);
  const defaultValues = useDefaultValues(lease, revision, indexYears[0]);
  const form = useZodForm(buildRevisionSchema(lease, earliestDate), defaultValues);

  async function applyAndOpenLetter(values) {
    if (!(await ensureCanIssue())) return;
    const fields = { ...values, revisionDate, indexQuarter: lease.revisionQuarter };
    const changes = buildRevisionChanges(selectLease(store.getState(), lease.id), fields);
    const voidDocumentIds = await approveCorrections(changes);
    if (!voidDocumentIds) return;

    const request = { leaseId: lease.id, revision: fields, voidDocumentIds };
    navigation.replace('DocumentViewer', {
      documentId: await store.dispatch(applyRevision(request)),
    });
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
      <IndexFields lease={lease} indexYears={indexYears} />
      <FormCard>
        <DateField
          name="effectiveDate"
          label={t('form.effectiveDate')}
          hint={t(isLate ? 'form.lateHint' : 'form.effectiveDateHint')}
          minimumDate={earliestDate}
          maximumDate={lease.endDate ?? undefined}
        />
      </FormCard>
      <Button variant="text" size="small" label={t('skip.action')} onPress={confirmAndSkip} />
    </FormScreen>
  );
}
