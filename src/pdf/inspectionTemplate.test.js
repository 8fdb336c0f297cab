import cases from '../../contract/inspection-texts.json';
import { renderHtml } from './templating';

function extractText(html) {
  return html
    .replace(/<[^>]*>|&nbsp;/g, ' ')
    .replaceAll('&#x27;', "'")
    .replace(/\s+/g, ' ');
}

test.each(cases)('$name', ({ sample, presentTexts }) => {
  const { content, signatures, contentHash } = require(`../../contract/inspection-${sample}.json`);
  const snapshot = { ...content, signatures, contentHash };

  const text = extractText(
    renderHtml({ kind: 'inspection', number: 'E-2027-0002', issuedOn: '2027-04-30', snapshot }),
  );

  expect(presentTexts.filter((expected) => !text.includes(expected))).toEqual([]);
});
