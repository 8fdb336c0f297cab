import cases from '../../contract/letters.json';
import { extractHtmlText } from '../../test/extractHtmlText';
import {
  buildDepositSnapshot,
  buildReminderSnapshot,
  buildRevisionSnapshot,
} from '../domain/snapshots/letters';
import { renderHtml } from './templating';

const SNAPSHOT_BUILDERS = {
  rentRevision: buildRevisionSnapshot,
  depositStatement: buildDepositSnapshot,
  overdueReminder: buildReminderSnapshot,
};

describe.each(cases)('$name', ({ kind, issuedOn, records, ...expected }) => {
  const snapshot = SNAPSHOT_BUILDERS[kind](records);

  test('snapshot', () => {
    expect(snapshot).toMatchObject(expected.expectedFields);
  });

  test('text', () => {
    const document = { kind, issuedOn, snapshot, number: 'XX-2027-0001', voidedAt: null };
    const text = extractHtmlText(renderHtml(document));

    expect(expected.presentTexts.filter((present) => !text.includes(present))).toEqual([]);
    expect(expected.absentTexts.filter((absent) => text.includes(absent))).toEqual([]);
  });
});
