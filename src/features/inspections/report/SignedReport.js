import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { HeaderButton, MissingRecordScreen, Notice, RowGroup, Text } from '../../../components';
import { getReportType } from '../../../domain/inspections/reportType';
import { selectRecordRejection } from '../../../sync';
import { DocumentRow, selectDocumentSendState } from '../../documents';
import { DocumentFooter } from '../../documents/DocumentFooter';
import { RejectedNotice } from '../../sync/RejectedNotice';
import { OverviewCard } from '../OverviewCard';
import { selectInspectionDocument } from '../selectors';
import { StatusChip } from '../StatusChip';
import { EntryActions } from './EntryActions';
import { ReportScreen } from './ReportScreen';

function LockedReport({ inspection, document }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const isUnsent = useSelector((state) => selectDocumentSendState(state, document.id) === 'unsent');
  const rejectionCode = useSelector(
    (state) => selectRecordRejection(state, inspection.id)?.rejection.code,
  );
  const { snapshot } = document;
  const lockedKey = snapshot.isPaper ? 'signed.paperLocked' : 'signed.locked';
  const openLease = () => navigation.navigate('LeaseDetail', { leaseId: inspection.leaseId });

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
      <OverviewCard inspection={inspection} chip={<StatusChip inspection={inspection} />}>
        <Text variant="secondary">{t(rejectionCode ? 'signed.rejected' : lockedKey)}</Text>
      </OverviewCard>
      <RejectedNotice
        recordId={inspection.id}
        onFix={rejectionCode === 'signatures_missing' ? openLease : undefined}
      />
      {isUnsent && !rejectionCode && !snapshot.isPaper && (
        <Notice
          icon="email-outline"
          title={t('signed.sendTitle')}
          message={t('signed.sendMessage')}
        />
      )}
      <RowGroup>
        <DocumentRow documentId={document.id} title="kind" />
      </RowGroup>
      {!rejectionCode && <EntryActions inspection={inspection} />}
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
