import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Notice, Row, RowGroup, SwitchRow } from '../../../components';
import { ICON_BY_REPORT_TYPE } from '../appearance';
import {
  selectLastReport,
  selectLatestInspection,
  selectLeaseProperty,
  selectSignedEntry,
} from '../selectors';
import { useInlineDate } from '../useInlineDate';

/** Shows what the lease's earlier reports mean for a new inspection of `kind`. */
export function EarlierReports({ leaseId, kind, copiesLastReport, ...handlers }) {
  const { t } = useTranslation('inspections');
  const formatDate = useInlineDate();
  const entry = useSelector((state) => selectSignedEntry(state, leaseId));
  const existing = useSelector(
    (state) =>
      selectLatestInspection(state, leaseId, { kind, status: 'draft' }) ??
      selectLatestInspection(state, leaseId, { kind, status: 'signed' }),
  );
  const lastReport = useSelector((state) =>
    selectLastReport(state, selectLeaseProperty(state, leaseId).id),
  );

  return (
    <>
      {existing && (
        <Notice
          tone="due"
          icon="clipboard-text-outline"
          title={t(`new.existing.${existing.status}`, { date: formatDate(existing.date) })}
          message={t('new.existing.message')}
          onPress={() => handlers.onOpen(existing.id)}
        />
      )}
      {kind === 'exit' && entry && (
        <Notice
          icon="compare-horizontal"
          title={t('new.comparedWith', { date: formatDate(entry.date) })}
        />
      )}
      {kind === 'exit' && !entry && (
        <Notice
          tone="partial"
          icon="alert-circle-outline"
          title={t('new.entryRequired')}
          message={t('new.entryRequiredMessage')}
        />
      )}
      {kind === 'entry' && lastReport && (
        <RowGroup>
          <SwitchRow
            label={t('new.copyLastReport')}
            description={t('new.copyLastReportDescription', { date: formatDate(lastReport.date) })}
            value={copiesLastReport}
            onChange={handlers.onCopiesLastReportChange}
          />
        </RowGroup>
      )}
      {!entry && (
        <RowGroup>
          <Row
            icon={ICON_BY_REPORT_TYPE.paper}
            title={t('paper.start')}
            subtitle={t('paper.startDescription')}
            chevron
            onPress={handlers.onRecordPaper}
          />
        </RowGroup>
      )}
    </>
  );
}
