import { weakMapMemoize } from '@reduxjs/toolkit';
import { Liquid } from 'liquidjs';

import { buildFilters } from './filters';
import { LABELS, STYLESHEET, TEMPLATES } from './templates.generated';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#x27;' };

export const getEngine = weakMapMemoize((language) => {
  const engine = new Liquid({ templates: TEMPLATES, cache: true, strictFilters: true });
  for (const [name, filter] of Object.entries(buildFilters(language))) {
    engine.registerFilter(name, filter);
  }
  return engine;
});

/** Returns the common labels, overridden by those of kind. */
export function getLabels(kind, language) {
  return { ...LABELS.common[language], ...LABELS[kind][language] };
}

/** Returns a copy of a JSON value in which every string is HTML-escaped. */
function escapeStrings(value) {
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => HTML_ENTITIES[match]);
  if (Array.isArray(value)) return value.map(escapeStrings);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, escapeStrings(item)]));
}

/**
 * Renders a document record to HTML, with images still referenced by file URL.
 *
 * @param {import('../api/types').Document} document
 */
export function renderHtml({ kind, number, issuedOn, voidedAt, snapshot }) {
  const engine = getEngine(snapshot.language);
  // The two Liquid engines auto-escape `capture` differently, so the data is escaped up front.
  const globals = {
    ...escapeStrings({ number, issuedOn, isVoid: Boolean(voidedAt), snapshot }),
    labels: getLabels(kind, snapshot.language),
  };
  const body = engine.renderFileSync(`documents/${kind}`, {}, { globals });
  return engine.renderFileSync('layout', { body, stylesheet: STYLESHEET }, { globals });
}
