import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectRecordsById } from '../../sync';
import { buildHistoryItems, findDocuments, selectSortedDocuments } from './history';

const PAGE_SIZE = 50;

/** Returns the list items that match filters and query, one more page after each `loadMore()`. */
export function useDocumentHistory(filters, query) {
  const documents = useSelector(selectSortedDocuments);
  const tenantsById = useSelector((state) => selectRecordsById(state, 'tenants'));
  const [page, setPage] = useState({ filters, query, limit: PAGE_SIZE });
  const limit = page.filters === filters && page.query === query ? page.limit : PAGE_SIZE;

  const matches = useMemo(
    () => findDocuments(documents, { filters, query, tenantsById, limit }),
    [documents, filters, limit, query, tenantsById],
  );
  const items = useMemo(() => buildHistoryItems(matches), [matches]);

  function loadMore() {
    if (matches.length === limit) setPage({ filters, query, limit: limit + PAGE_SIZE });
  }

  return { items, hasDocuments: documents.length > 0, loadMore };
}
