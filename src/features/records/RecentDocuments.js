import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RowGroup, SectionHeader } from '../../components';
import { DocumentRow, sortDocuments } from '../documents';

const RECENT_DOCUMENT_COUNT = 3;

/** The latest of `documents`. "See all" opens the Documents tab with `filter` as its params. */
export function RecentDocuments({ documents, filter }) {
  const { t } = useTranslation('records');
  const navigation = useNavigation();
  if (documents.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('documents')}
        actionLabel={t('seeAll')}
        onAction={() => navigation.popTo('Tabs', { screen: 'Documents', params: filter })}
      />
      <RowGroup>
        {sortDocuments(documents)
          .slice(0, RECENT_DOCUMENT_COUNT)
          .map(({ id }) => (
            <DocumentRow key={id} documentId={id} title="kind" />
          ))}
      </RowGroup>
    </>
  );
}
