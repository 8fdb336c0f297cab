import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, MissingRecordScreen, Row, Screen } from '../../components';
import { DocumentFooter } from '../../features/documents/DocumentFooter';
import { DocumentMenu } from '../../features/documents/DocumentMenu';
import { DocumentNotice } from '../../features/documents/DocumentNotice';
import { DocumentPdf } from '../../features/documents/DocumentPdf';
import { getKindKey, summarizeDocumentTenants } from '../../features/documents/kinds';
import { selectDocument } from '../../features/documents/selectors';
import { SendHistorySheet } from '../../features/documents/SendHistorySheet';
import { SendStateChip } from '../../features/documents/SendStateChip';
import { useDocumentActions } from '../../features/documents/useDocumentActions';

function DocumentViewer({ document }) {
  const { t } = useTranslation('documents');
  const { onReissue, onVoid } = useDocumentActions(document);
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const showHistory = () => setIsHistoryOpen(true);

  return (
    <Screen
      title={t(`kinds.${getKindKey(document)}`)}
      scroll={false}
      actions={
        <DocumentMenu
          document={document}
          onShowHistory={showHistory}
          onReissue={onReissue}
          onVoid={onVoid}
        />
      }
      footer={<DocumentFooter document={document} onReissue={onReissue} />}
    >
      <View className="gap-2.5 px-4 pb-2.5 pt-3">
        <Card padded={false} className="pl-4 pr-2.5">
          <Row
            title={summarizeDocumentTenants(document)}
            subtitle={document.number ?? t('numberPending')}
            trailing={<SendStateChip documentId={document.id} />}
            chevron
            accessibilityHint={t('history.title')}
            onPress={showHistory}
          />
        </Card>
        <DocumentNotice document={document} />
      </View>
      <DocumentPdf document={document} />
      <SendHistorySheet
        document={document}
        visible={isHistoryOpen}
        onClose={() => setIsHistoryOpen(false)}
      />
    </Screen>
  );
}

export function DocumentViewerScreen({ route }) {
  const { t } = useTranslation('documents');
  const { documentId } = route.params;
  const document = useSelector((state) => selectDocument(state, documentId));
  if (!document) return <MissingRecordScreen title={t('viewer.title')} />;
  return <DocumentViewer key={documentId} document={document} />;
}
