import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  EmptyState,
  GroupedItem,
  HeaderButton,
  ListScreen,
  SearchBox,
  SectionHeader,
} from '../../components';
import { DocumentRow } from '../../features/documents';
import { DocumentFilters } from '../../features/documents/DocumentFilters';
import { NO_FILTERS } from '../../features/documents/history';
import { useDocumentHistory } from '../../features/documents/useDocumentHistory';
import { LoadFallback } from '../../features/records/LoadFallback';
import { PendingBanner } from '../../features/sync/PendingBanner';
import { useFormatters } from '../../hooks/useFormatters';
import { selectLoadState, synchronize } from '../../sync';

function MonthHeading({ month }) {
  const { formatMonthTitle } = useFormatters();
  return <SectionHeader title={formatMonthTitle(month)} className="pb-2.5" />;
}

function renderItem({ item }) {
  if (item.type === 'month') return <MonthHeading month={item.id} />;
  return (
    <GroupedItem isFirst={item.isFirst} isLast={item.isLast}>
      <DocumentRow documentId={item.id} />
    </GroupedItem>
  );
}

const getItemKey = (item) => item.id;
const getItemType = (item) => item.type;

function EmptyHistory({ onOpenHome }) {
  const { t } = useTranslation('documents');
  const loadState = useSelector(selectLoadState);
  if (loadState !== 'ready') return <LoadFallback />;
  return (
    <EmptyState
      illustration="documents"
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
      onAction={onOpenHome}
    />
  );
}

/** The filters are the route's params, so that another screen can open the tab filtered. */
export function DocumentsScreen({ navigation, route }) {
  const { t } = useTranslation('documents');
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const filters = useMemo(() => ({ ...NO_FILTERS, ...route.params }), [route.params]);
  const { items, hasDocuments, loadMore } = useDocumentHistory(filters, query);
  const refreshRecords = () => dispatch(synchronize());

  function showAllDocuments() {
    setQuery('');
    navigation.setParams(NO_FILTERS);
  }

  const header = (
    <>
      {hasDocuments && (
        <SearchBox raised value={query} onChangeText={setQuery} placeholder={t('search')} />
      )}
      {hasDocuments && <DocumentFilters filters={filters} onChange={navigation.setParams} />}
      <PendingBanner />
    </>
  );
  const empty = hasDocuments ? (
    <EmptyState
      illustration="search"
      title={t('noResults.title')}
      message={t('noResults.message')}
      actionLabel={t('noResults.action')}
      onAction={showAllDocuments}
    />
  ) : (
    <EmptyHistory onOpenHome={() => navigation.navigate('Home')} />
  );

  return (
    <ListScreen
      large
      title={t('title')}
      actions={
        <HeaderButton
          icon="tray-arrow-up"
          label={t('accountData:export.title')}
          onPress={() => navigation.navigate('Export')}
        />
      }
      overlap={hasDocuments}
      header={header}
      empty={empty}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      onRefresh={refreshRecords}
    />
  );
}
