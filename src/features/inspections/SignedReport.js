import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  Chip,
  HeaderButton,
  MissingRecordScreen,
  Notice,
  Row,
  RowGroup,
  Text,
} from '../../components';
import { getAddendumDeadline } from '../../domain/inspections/signing';
import { useToday } from '../../hooks/useToday';
import { DocumentRow, selectDocumentSendState } from '../documents';
import { DocumentFooter } from '../documents/DocumentFooter';
import { RejectedNotice } from '../sync/RejectedNotice';
import { getReportType, ICON_BY_REPORT_TYPE } from './labels';
import { OverviewCard } from './OverviewCard';
import { ReportScreen } from './report/ReportScreen';
import { selectInspectionDocument, selectLatestInspection, selectSignedEntry } from './selectors';
import { useInlineDate } from './useInlineDate';
import { useOpenNewInspection } from './useOpenNewInspection';
import { useStartInspection } from './useStartInspection';

/** What can follow the lease's entry report until the exit is signed. */
function EntryActions({ inspection }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const formatDate = useInlineDate();
  const today = useToday();
  const openNewInspection = useOpenNewInspection();
  const startInspection = useStartInspection((inspectionId) =>
    navigation.push('InspectionEditor', { inspectionId }),
  );
  const { leaseId } = inspection;
  const isCurrentEntry = useSelector(
    (state) =>
      selectSignedEntry(state, leaseId)?.id === inspection.id &&
      !selectLatestInspection(state, leaseId, { kind: 'exit', status: 'signed' }),
  );
  if (!isCurrentEntry) return null;

  const deadline = getAddendumDeadline(inspection);
  return (
    <RowGroup>
      <Row
        icon={ICON_BY_REPORT_TYPE.addendum}
        title={t('addendum.start')}
        subtitle={t(today > deadline ? 'addendum.late' : 'addendum.open', {
          date: formatDate(deadline),
        })}
        chevron
        onPress={() => startInspection({ leaseId, kind: 'entry', format: 'addendum', date: today })}
      />
      <Row
        icon={ICON_BY_REPORT_TYPE.exit}
        title={t('signed.startExit')}
        chevron
        onPress={() => openNewInspection({ leaseId })}
      />
    </RowGroup>
  );
}

function LockedReport({ inspection, document }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const isUnsent = useSelector((state) => selectDocumentSendState(state, document.id) === 'unsent');
  const { snapshot } = document;

  return (
    <ReportScreen
      title={t(`types.${getReportType(inspection)}`)}
      content={snapshot}
      actions={
        <HeaderButton
          icon="file-eye-outline"
          label={t('signed.openPdf')}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
        />
      }
      footer={<DocumentFooter document={document} />}
    >
      <OverviewCard
        inspection={inspection}
        chip={<Chip tone="paid" icon="lock" label={t('status.signed')} />}
      >
        <Text variant="secondary">
          {t(snapshot.isPaper ? 'signed.paperLocked' : 'signed.locked')}
        </Text>
      </OverviewCard>
      <RejectedNotice recordId={inspection.id} />
      {isUnsent && !snapshot.isPaper && (
        <Notice
          icon="email-outline"
          title={t('signed.sendTitle')}
          message={t('signed.sendMessage')}
        />
      )}
      <RowGroup>
        <DocumentRow documentId={document.id} title="kind" />
      </RowGroup>
      <EntryActions inspection={inspection} />
    </ReportScreen>
  );
}

/** Shows a signed inspection from its document's snapshot, which later edits never change. */
export function SignedReport({ inspection }) {
  const { t } = useTranslation('inspections');
  const document = useSelector((state) => selectInspectionDocument(state, inspection.id));
  if (!document) return <MissingRecordScreen title={t('tab.title')} />;
  return <LockedReport inspection={inspection} document={document} />;
}
