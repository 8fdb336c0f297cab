import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ActionMenu, Button, RowGroup, SectionHeader, Text } from '../../../components';
import {
  DocumentRow,
  selectDocumentSendState,
  sortDocuments,
  useSendDocument,
} from '../../documents';
import { getKindIcon } from '../../documents/kinds';
import { selectLiveReceipt } from '../../documents/selectors';
import { selectPeriodDocuments } from '../../leases/periodSelectors';
import { useIssueDocument } from '../useIssueDocument';

/** Maps each kind to the key of the reason that it cannot be issued now, or to false. */
function getRefusalReasons({ status, paidCents, totalCents }, hasReceipt) {
  const isPaid = status === 'paid';
  return {
    receipt:
      (hasReceipt && 'hasReceipt') || (totalCents === 0 && 'nothingDue') || (!isPaid && 'notPaid'),
    acknowledgment: (isPaid || paidCents === 0) && 'notPartial',
    notice: isPaid && 'nothingDue',
  };
}

function PeriodDocumentRow({ document }) {
  const { t } = useTranslation('rent');
  const sendDocument = useSendDocument();
  const sendState = useSelector((state) => selectDocumentSendState(state, document.id));
  if (sendState !== 'unsent') return <DocumentRow documentId={document.id} title="kind" />;

  const sendButton = (
    <Button
      variant="tint"
      size="small"
      icon="send"
      label={t('common:actions.send')}
      aria-label={t('detail.sendDocument', { name: t(`documents:shortKinds.${document.kind}`) })}
      onPress={() => sendDocument({ documentId: document.id })}
    />
  );
  return <DocumentRow documentId={document.id} title="kind" trailing={null} action={sendButton} />;
}

export function PeriodDocuments({ period }) {
  const { t } = useTranslation('rent');
  const issueDocument = useIssueDocument();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const documents = useSelector((state) => selectPeriodDocuments(state, period.id));
  const hasReceipt = useSelector((state) => Boolean(selectLiveReceipt(state, period.id)));

  const actions = Object.entries(getRefusalReasons(period, hasReceipt)).map(([kind, reason]) => ({
    label: t(`newDocument.${kind}.label`),
    description: t(reason ? `newDocument.refusals.${reason}` : `newDocument.${kind}.description`),
    icon: getKindIcon(kind),
    disabled: Boolean(reason),
    onPress: () => issueDocument(kind, period.id),
  }));

  return (
    <>
      <SectionHeader
        title={t('detail.documents')}
        actionLabel={actions.some(({ disabled }) => !disabled) ? t('newDocument.title') : undefined}
        onAction={() => setIsMenuOpen(true)}
      />
      <RowGroup>
        {sortDocuments(documents).map((document) => (
          <PeriodDocumentRow key={document.id} document={document} />
        ))}
        {documents.length === 0 && (
          <Text color="muted" className="py-4">
            {t('detail.noDocuments')}
          </Text>
        )}
      </RowGroup>
      <ActionMenu
        visible={isMenuOpen}
        title={t('newDocument.title')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
