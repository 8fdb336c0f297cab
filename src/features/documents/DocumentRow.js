import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { IconDisc, Row, Text } from '../../components';
import { getMonth } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { getKindIcon, getKindKey, summarizeDocumentTenants } from './kinds';
import { selectDocument } from './selectors';
import { SendStateChip } from './SendStateChip';

// Below this width at normal text size, the name and the number need the icon's room.
const MIN_WIDTH_WITH_ICON = 340;

function useRowTexts(document, title) {
  const { t } = useTranslation('documents');
  const { formatDate, formatMonth } = useFormatters();
  const kindName = t(`shortKinds.${getKindKey(document)}`);
  const number = document.number ?? t('numberPending');
  const month = document.snapshot.period?.month;
  const isAboutOtherMonth = month && month !== getMonth(document.issuedOn);

  if (title === 'kind') {
    return { heading: kindName, parts: [number, formatDate(document.issuedOn, 'medium')] };
  }
  return {
    heading: summarizeDocumentTenants(document),
    parts: [kindName, number],
    note: isAboutOtherMonth ? t('forMonth', { month: formatMonth(month) }) : null,
  };
}

function DocumentRowContent({ document, title, ...rowProps }) {
  const { heading, parts, note } = useRowTexts(document, title);
  const { width, fontScale } = useWindowDimensions();
  const hasIcon = width / fontScale >= MIN_WIDTH_WITH_ICON;
  const isVoid = Boolean(document.voidedAt);
  const partClasses = isVoid ? 'line-through' : '';
  return (
    <Row
      leading={
        hasIcon && (
          <IconDisc icon={getKindIcon(document.kind)} tone={isVoid ? 'neutral' : 'accent'} />
        )
      }
      title={heading}
      subtitle={
        <>
          {/* Two texts, so that a narrow row wraps between them and never inside the number. */}
          <View className="flex-row flex-wrap">
            <Text variant="secondary" className={partClasses}>{`${parts[0]} ·\u00a0`}</Text>
            <Text variant="secondary" className={partClasses}>
              {parts[1]}
            </Text>
          </View>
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
