const CHARACTERS_BY_ENTITY = { amp: '&', lt: '<', gt: '>', quot: '"', '#x27': "'", nbsp: ' ' };

export function extractHtmlText(html) {
  return html
    .replace(/<style>[^<]*<\/style>|<[^>]*>/g, ' ')
    .replace(/&([\w#]+);/g, (_, entity) => CHARACTERS_BY_ENTITY[entity])
    .replace(/\s+/g, ' ');
}
