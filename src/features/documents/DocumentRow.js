import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { IconDisc, Row, SeparatedTexts, Text } from '../../components';
import { getMonth } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { getKindIcon, getKindKey, summarizeDocumentTenants } from './kinds';
import { selectDocument } from './selectors';
import { SendStateChip } from './SendStateChip';

function useRowTexts(document, title) {
  const { t } = useTranslation('documents');
  const { formatDate, formatMonth } = useFormatters();
  const kindName = t(`shortKinds.${getKindKey(document)}`);
  const number = document.number ?? t('numberPending');
  const month = document.snapshot.period?.month;
  const isAboutOtherMonth = month && month !== getMonth(document.issuedOn);

  const note = isAboutOtherMonth ? t('forMonth', { month: formatMonth(month) }) : null;
  return title === 'kind'
    ? { heading: kindName, parts: [number, formatDate(document.issuedOn, 'medium')], note }
    : { heading: summarizeDocumentTenants(document), parts: [kindName, number], note };
}

function DocumentRowContent({ document, title, ...rowProps }) {
  const { heading, parts, note } = useRowTexts(document, title);
  const isNarrow = useIsNarrow();
  const isVoid = Boolean(document.voidedAt);
  return (
    <Row
      leading={
        !isNarrow && (
          <IconDisc icon={getKindIcon(document.kind)} tone={isVoid ? 'neutral' : 'accent'} />
        )
      }
      title={heading}
      subtitle={
        <>
          <SeparatedTexts
            first={parts[0]}
            second={parts[1]}
            textClassName={isVoid ? 'line-through' : ''}
          />
          {note && <Text variant="secondary">{note}</Text>}
        </>
      }
      trailing={<SendStateChip documentId={document.id} />}
      {...rowProps}
    />
  );
}

/** Opens the viewer. `title` is `tenants` or `kind`; other props go to the Row. */
export const DocumentRow = memo(function DocumentRow({
  documentId,
  title = 'tenants',
  ...rowProps
}) {
  const navigation = useNavigation();
  const document = useSelector((state) => selectDocument(state, documentId));
  if (!document) return null;
  return (
    <DocumentRowContent
      document={document}
      title={title}
      onPress={() => navigation.navigate('DocumentViewer', { documentId })}
      {...rowProps}
    />
  );
});
