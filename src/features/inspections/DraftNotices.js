import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice } from '../../components';
import { getAddendumDeadline } from '../../domain/inspections/signing';
import { selectRecord } from '../../sync';
import { RejectedNotice } from '../sync/RejectedNotice';
import { selectEntryOf } from './selectors';
import { useInlineDate } from './useInlineDate';

/** Tells what is particular about a draft: a conflict, signatures already given, its entry report. */
export function DraftNotices({ inspection }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const formatDate = useInlineDate();
  const entry = useSelector((state) => selectEntryOf(state, inspection));
  const original = useSelector((state) =>
    selectRecord(state, 'inspections', inspection.conflictOfId),
  );
  const signatureCount = inspection.signatures.length;
  const openInspection = ({ id }) => navigation.push('InspectionEditor', { inspectionId: id });

  return (
    <>
      <RejectedNotice recordId={inspection.id} />
      {original && (
        <Notice
          tone="partial"
          icon="content-copy"
          title={t('conflict.title')}
          message={t('conflict.message')}
          actions={[{ label: t('conflict.openOther'), onPress: () => openInspection(original) }]}
        />
      )}
      {signatureCount > 0 && (
        <Notice
          tone="due"
          icon="draw"
          title={t('editor.signatureCount', { count: signatureCount })}
          message={t('editor.signatureWarning')}
        />
      )}
      {entry && inspection.format === 'addendum' && (
        <Notice
          icon="calendar-clock-outline"
          title={t('addendum.completes', { date: formatDate(entry.date) })}
          message={t(
            inspection.date > getAddendumDeadline(entry) ? 'addendum.late' : 'addendum.open',
            {
              date: formatDate(getAddendumDeadline(entry)),
            },
          )}
        />
      )}
      {entry?.format === 'paper' && inspection.kind === 'exit' && (
        <Notice
          icon="file-image-outline"
          title={t('paper.compare')}
          message={t('paper.signedOn', { date: formatDate(entry.date) })}
          onPress={() => openInspection(entry)}
        />
      )}
    </>
  );
}
