import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EmptyState, ListScreen } from '../../components';
import { SyncBlockerNotice } from '../../features/sync/SyncBlockerNotice';
import { PendingItemCard } from '../../features/sync/PendingItemCard';
import { isFlagged } from '../../features/sync/selectors';
import { selectPendingItems, synchronize } from '../../sync';

const selectItemsFlaggedFirst = createSelector([selectPendingItems], (items) => [
  ...items.filter(isFlagged),
  ...items.filter((item) => !isFlagged(item)),
]);

export function PendingItemsScreen() {
  const { t } = useTranslation('sync');
  const dispatch = useDispatch();
  const items = useSelector(selectItemsFlaggedFirst);

  return (
    <ListScreen
      title={t('title')}
      onRefresh={() => dispatch(synchronize())}
      header={<SyncBlockerNotice />}
      empty={
        <EmptyState illustration="done" title={t('empty.title')} message={t('empty.message')} />
      }
      data={items}
      keyExtractor={(item) => item.subject.id}
      renderItem={({ item }) => <PendingItemCard item={item} />}
    />
  );
}
