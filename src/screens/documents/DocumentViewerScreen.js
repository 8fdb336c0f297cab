import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Card, MissingRecordScreen, Row, Screen, Text } from '../../components';
import { DocumentFooter } from '../../features/documents/DocumentFooter';
import { DocumentMenu } from '../../features/documents/DocumentMenu';
import { DocumentNotice } from '../../features/documents/DocumentNotice';
import { DocumentPdf } from '../../features/documents/DocumentPdf';
import { getKindKey, summarizeDocumentTenants } from '../../features/documents/kinds';
import { selectDocument } from '../../features/documents/selectors';
import { SendHistorySheet } from '../../features/documents/SendHistorySheet';
import { SendStateChip } from '../../features/documents/SendStateChip';
import { useDocumentActions } from '../../features/documents/useDocumentActions';
import { useIsNarrow } from '../../hooks/useIsNarrow';

function SummaryRow({ document, onPress }) {
  const { t } = useTranslation('documents');
  const isNarrow = useIsNarrow();
  const chip = <SendStateChip documentId={document.id} />;
  return (
    <Row
      title={summarizeDocumentTenants(document)}
      subtitle={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="secondary" className="max-w-full">
            {document.number ?? t('numberPending')}
          </Text>
          {isNarrow && chip}
        </View>
      }
      trailing={!isNarrow && chip}
      chevron
      accessibilityHint={t('history.title')}
      onPress={onPress}
    />
  );
}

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
          <SummaryRow document={document} onPress={showHistory} />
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
