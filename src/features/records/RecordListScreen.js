import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, EmptyState, HeaderButton, ListScreen, SearchBox } from '../../components';
import { matchesSearch, MIN_SEARCHABLE_COUNT } from '../../domain/search';
import { selectLoadState, synchronize } from '../../sync';
import { PendingBanner } from '../sync/PendingBanner';
import { LoadFallback } from './LoadFallback';

const ARCHIVE_TOGGLE = { id: 'archiveToggle' };

/** Current records come first. Archived ones follow a toggle, which a search replaces. */
function listItems(matches, { isSearching, showsArchived }) {
  const current = matches.filter((record) => !record.archived);
  const archived = matches.filter((record) => record.archived);
  if (isSearching || archived.length === 0) return [...current, ...archived];
  return [...current, ARCHIVE_TOGGLE, ...(showsArchived ? archived : [])];
}

/** The tab of the properties or the tenants. `collection` also names the translation namespace. */
export function RecordListScreen({
  collection,
  records,
  getSearchTexts,
  illustration,
  summary,
  RecordCard,
  onAdd,
}) {
  const { t } = useTranslation(collection);
  const dispatch = useDispatch();
  const isLoaded = useSelector(selectLoadState) === 'ready';
  const [query, setQuery] = useState('');
  const [showsArchived, setShowsArchived] = useState(false);

  const hasRecords = records.length > 0;
  const isSearching = query.trim() !== '';
  const matches = records.filter((record) => matchesSearch(query, getSearchTexts(record)));

  function renderItem({ item }) {
    if (item !== ARCHIVE_TOGGLE) return <RecordCard record={item} />;
    const count = records.filter((record) => record.archived).length;
    return (
      <Button
        variant="text"
        size="small"
        icon={showsArchived ? 'chevron-up' : 'archive-outline'}
        label={t(showsArchived ? 'hideArchived' : 'showArchived', { count })}
        className="mb-2.5"
        onPress={() => setShowsArchived(!showsArchived)}
      />
    );
  }

  function renderEmptyState() {
    if (hasRecords) {
      return (
        <EmptyState
          illustration="search"
          title={t('common:noResults.title')}
          message={t('common:noResults.message', { query: query.trim() })}
        />
      );
    }
    if (!isLoaded) return <LoadFallback />;
    return (
      <EmptyState
        illustration={illustration}
        title={t('empty.title')}
        message={t('empty.message')}
        actionLabel={t('add')}
        actionIcon="plus"
        onAction={onAdd}
      />
    );
  }

  return (
    <ListScreen
      large
      overlap={hasRecords}
      title={t('title')}
      actions={hasRecords && <HeaderButton icon="plus" label={t('add')} onPress={onAdd} />}
      onRefresh={() => dispatch(synchronize())}
      header={
        <>
          {hasRecords && summary}
          <PendingBanner />
          {(records.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchBox value={query} onChangeText={setQuery} placeholder={t('searchPlaceholder')} />
          )}
        </>
      }
      empty={renderEmptyState()}
      data={listItems(matches, { isSearching, showsArchived })}
      keyExtractor={(item) => item.id}
      getItemType={(item) => (item === ARCHIVE_TOGGLE ? 'toggle' : 'record')}
      renderItem={renderItem}
    />
  );
}
