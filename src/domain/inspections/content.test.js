import fc from 'fast-check';

import addendumSample from '../../../contract/inspection-addendum.json';
import entrySample from '../../../contract/inspection-entry.json';
import exitSample from '../../../contract/inspection-exit.json';
import paperSample from '../../../contract/inspection-paper.json';
import {
  buildExitItem,
  buildTestInspection,
  buildTestRoom,
} from '../../../test/inspectionFactories';
import { buildContent } from './content';

function buildSampleContent(inspection, { entry = null, addenda = [] } = {}) {
  const { leaseId, leaseStartDate, property, tenants } = entrySample.content;
  return buildContent({
    inspection,
    entry,
    addenda,
    property,
    lease: { id: leaseId, startDate: leaseStartDate },
    landlord: {
      fullName: 'Claire Aubert',
      address: '27 allée des Tilleuls\n33200 Bordeaux',
      documentLanguage: 'fr',
      signatureUrl: '/files/profile.png',
    },
    tenants: [
      { id: tenants[0].id, firstName: 'Léa', lastName: 'Fontaine' },
      { id: tenants[1].id, firstName: 'Zoé', lastName: "D'Haëne-Œuvray" },
    ],
  });
}

function buildExitContent(overrides, entry = entrySample.draft) {
  return buildSampleContent({ ...exitSample.draft, ...overrides }, { entry });
}

test.each([
  ['entry', entrySample, {}],
  ['paper', paperSample, {}],
  ['addendum', addendumSample, { entry: entrySample.draft }],
  ['exit', exitSample, { entry: entrySample.draft, addenda: [addendumSample.draft] }],
])('builds the %s sample of the contract', (_name, sample, sources) => {
  expect(buildSampleContent(sample.draft, sources)).toEqual(sample.content);
});

test('omits the profile signature', () => {
  expect(JSON.stringify(buildExitContent())).not.toContain('/files/profile.png');
});

test('gives the consumption since the entry', () => {
  expect(buildExitContent().meters.map((meter) => meter.difference)).toEqual([6315, 114.4]);
});

test('lists a kind of key that was not returned', () => {
  const content = buildExitContent({ keys: [{ kind: 'door', count: 2 }], keysCount: 2 });

  expect(content.keys[1]).toMatchObject({
    kind: 'mailbox',
    count: 0,
    difference: -1,
    isShort: true,
  });
});

test('compares no keys with a paper report that lists none', () => {
  expect(buildExitContent({}, paperSample.draft).keysDifference).toBeNull();
});

test('does not depend on the id, version or signatures', () => {
  const overrides = { id: 'other', version: 'other', signatures: exitSample.signatures };

  expect(JSON.stringify(buildExitContent(overrides))).toBe(JSON.stringify(buildExitContent()));
});

test('numbers every photo once, consecutively', () => {
  const photoCounts = fc.array(fc.integer({ min: 0, max: 5 }), { maxLength: 30 });
  fc.assert(
    fc.property(photoCounts, (counts) => {
      const items = counts.map((length, itemIndex) =>
        buildExitItem({ photoUrls: Array.from({ length }, (_, index) => `${itemIndex}-${index}`) }),
      );
      const photoUrls = items.flatMap((item) => item.photoUrls);

      const content = buildSampleContent(
        buildTestInspection({ rooms: [buildTestRoom({ items })] }),
      );

      expect(content.rooms[0].photos.map(({ number, url }) => [number, url])).toEqual(
        photoUrls.map((url, index) => [index + 1, url]),
      );
    }),
    { seed: 3 },
  );
});
