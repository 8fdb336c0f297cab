import { useEffect, useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { buildContent } from '../../../domain/inspections/content';
import { listBlockers } from '../../../domain/inspections/signing';
import { useAdapters } from '../../../hooks/useAdapters';
import { selectContentSources } from '../selectors';

function areSourcesEqual(first, second) {
  return Object.keys(first).every((key) => shallowEqual(first[key], second[key]));
}

/** Returns the content that the draft would be signed with, and what prevents signing it. */
export function useDraftContent(inspection) {
  const sources = useSelector((state) => selectContentSources(state, inspection), areSourcesEqual);
  return useMemo(() => {
    const content = buildContent(sources);
    return { content, blockers: listBlockers({ ...sources, content }) };
  }, [sources]);
}

/** Returns the SHA-256 of `content`, or null while it is computed. */
export function useContentHash(content) {
  const { crypto } = useAdapters();
  const text = useMemo(() => JSON.stringify(content), [content]);
  const [hashed, setHashed] = useState(null);

  useEffect(() => {
    crypto.hashText(text).then((hash) => setHashed({ text, hash }));
  }, [crypto, text]);

  return hashed?.text === text ? hashed.hash : null;
}
