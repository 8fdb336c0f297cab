import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { Notice } from '../../../components';
import { hasStaleSignatures } from '../../../domain/inspections/signing';
import { RejectedNotice } from '../../sync/RejectedNotice';
import { selectReferencedEntry, selectInspection, selectSignedAddenda } from '../selectors';
import { StaleSignaturesNotice } from '../signing/StaleSignaturesNotice';
import { useContentHash, useDraftContent } from '../signing/useDraftContent';
import { useAddendumDeadlineText } from '../useAddendumDeadlineText';
import { useInlineDate } from '../useInlineDate';

function ConflictNotice({ inspection, onOpen }) {
  const { t } = useTranslation('inspections');
  const original = useSelector((state) => selectInspection(state, inspection.conflictOfId));
  if (!original) return null;

  return (
    <Notice
      tone="partial"
      icon="content-copy"
      title={t('conflict.title')}
      message={t('conflict.message')}
      actions={[{ label: t('conflict.openOther'), onPress: () => onOpen(original) }]}
    />
  );
}

function SignatureNotice({ inspection }) {
  const { t } = useTranslation('inspections');
  const contentHash = useContentHash(useDraftContent(inspection).content);

  if (contentHash !== null && hasStaleSignatures(inspection, contentHash)) {
    return <StaleSignaturesNotice />;
  }
  return (
    <Notice
      tone="due"
      icon="draw"
      title={t('editor.signatureCount', { count: inspection.signatures.length })}
      message={t('editor.signatureWarning')}
    />
  );
}

function AddendumDeadlineNotice({ inspection, entry }) {
  const { t } = useTranslation('inspections');
  const formatDate = useInlineDate();
  const deadlineText = useAddendumDeadlineText(entry, inspection.date);

  return (
    <Notice
      icon="calendar-clock-outline"
      title={t('addendum.completes', { date: formatDate(entry.date) })}
      message={deadlineText}
    />
  );
}

/** Links to the parts of the entry state that the items of an exit do not show. */
function EntryLinks({ inspection, entry, onOpen }) {
  const { t } = useTranslation('inspections');
  const formatDate = useInlineDate();
  const addenda = useSelector((state) => selectSignedAddenda(state, inspection), shallowEqual);

  return (
    <>
      {entry.format === 'paper' && (
        <Notice
          icon="file-image-outline"
          title={t('paper.compare')}
          message={t('paper.signedOn', { date: formatDate(entry.date) })}
          onPress={() => onOpen(entry)}
        />
      )}
      {addenda.map((addendum) => (
        <Notice
          key={addendum.id}
          icon="file-document-plus-outline"
          title={t('addendum.dated', { date: formatDate(addendum.date) })}
          message={t('addendum.compare')}
          onPress={() => onOpen(addendum)}
        />
      ))}
    </>
  );
}

export function DraftNotices({ inspection }) {
  const navigation = useNavigation();
  const entry = useSelector((state) => selectReferencedEntry(state, inspection));
  const openInspection = ({ id }) => navigation.push('InspectionEditor', { inspectionId: id });

  return (
    <>
      <RejectedNotice recordId={inspection.id} />
      <ConflictNotice inspection={inspection} onOpen={openInspection} />
      {inspection.signatures.length > 0 && <SignatureNotice inspection={inspection} />}
      {entry && inspection.format === 'addendum' && (
        <AddendumDeadlineNotice inspection={inspection} entry={entry} />
      )}
      {entry && inspection.kind === 'exit' && (
        <EntryLinks inspection={inspection} entry={entry} onOpen={openInspection} />
      )}
    </>
  );
}
