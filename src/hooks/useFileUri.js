import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { ensureLocalFile, selectIsOnline } from '../sync';
import { useAdapters } from './useAdapters';

/**
 * Returns a displayable URI for `fileUrl`, or null until the file is on the phone.
 * A failed download is tried again when the connection returns.
 */
export function useFileUri(fileUrl) {
  const dispatch = useDispatch();
  const { files } = useAdapters();
  const isOnline = useSelector(selectIsOnline);
  const [resolved, setResolved] = useState({ fileUrl: null, uri: null });

  useEffect(() => {
    if (!fileUrl) return undefined;
    let isCurrent = true;
    dispatch(ensureLocalFile(fileUrl))
      .then((path) => files.getUri(path))
      .catch(() => null)
      .then((uri) => isCurrent && setResolved({ fileUrl, uri }));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, files, fileUrl, isOnline]);

  return resolved.fileUrl === fileUrl ? resolved.uri : null;
}
