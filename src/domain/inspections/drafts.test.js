import {
  buildCheckedItem,
  buildTestInspection,
  buildTestRoom,
  createIdSequence,
} from '../../../test/inspectionFactories';
import { buildEntryDraft, buildExitDraft } from './drafts';
import { buildPresetRoom, ROOM_TYPES } from './presets';

function buildOptions(overrides) {
  return {
    date: '2027-04-30',
    property: { type: 'flat', furnished: false },
    language: 'en',
    createId: createIdSequence(),
    ...overrides,
  };
}

const listNames = (elements) => elements.map((element) => element.name);

describe('an entry draft', () => {
  test.each([
    ['flat', 'en', ['Entrance', 'Living room', 'Kitchen', 'Bedroom', 'Bathroom', 'Toilet']],
    ['room', 'fr', ['Chambre']],
    ['parking', 'fr', ['Stationnement']],
    ['other', 'en', ['Room']],
  ])('of a %s in %s has the preset rooms', (type, language, expected) => {
    const draft = buildEntryDraft(buildOptions({ property: { type }, language }));

    expect(listNames(draft.rooms)).toEqual(expected);
  });

  test('numbers the second bedroom of a house', () => {
    const draft = buildEntryDraft(buildOptions({ property: { type: 'house' } }));

    expect(listNames(draft.rooms)).toEqual(expect.arrayContaining(['Bedroom', 'Bedroom 2']));
  });

  test.each(ROOM_TYPES.filter((type) => !['outdoor', 'inventory'].includes(type)))(
    'lists the walls, floor and ceiling of a room of type %s',
    (type) => {
      const room = buildPresetRoom(type, buildOptions({ language: 'fr', siblings: [] }));

      expect(listNames(room.items).slice(0, 3)).toEqual(['Murs', 'Sol', 'Plafond']);
    },
  );

  test('of a furnished property ends with the legal inventory', () => {
    const draft = buildEntryDraft(buildOptions({ property: { type: 'room', furnished: true } }));

    expect(draft.rooms.at(-1).type).toBe('inventory');
    expect(draft.rooms.at(-1).items.map((item) => item.quantity)).toEqual(Array(12).fill(1));
  });

  test('copies the layout of the last report without its findings', () => {
    const item = buildCheckedItem({ name: 'Fireplace', comment: 'Sooty', photoUrls: ['/a.jpg'] });
    const lastReport = buildTestInspection({ rooms: [buildTestRoom({ items: [item] })] });

    const draft = buildEntryDraft(buildOptions({ lastReport }));

    expect(draft.rooms[0].items).toMatchObject([
      { name: 'Fireplace', condition: null, checked: false, comment: '', photoUrls: [] },
    ]);
  });

  test('omits the items that the last report found missing', () => {
    const items = [buildCheckedItem(), buildCheckedItem({ name: 'Lamp', condition: 'missing' })];
    const lastReport = buildTestInspection({ rooms: [buildTestRoom({ items })] });

    const draft = buildEntryDraft(buildOptions({ lastReport }));

    expect(listNames(draft.rooms[0].items)).toEqual(['Walls']);
  });
});

describe('an exit draft', () => {
  test('prefills each item, unchecked, beside its entry state', () => {
    const item = buildCheckedItem({ condition: 'fair', comment: 'Scuffed', photoUrls: ['/a.jpg'] });
    const entry = buildTestInspection({ rooms: [buildTestRoom({ items: [item] })] });

    const draft = buildExitDraft(buildOptions({ entry }));

    expect(draft.rooms[0].items[0]).toMatchObject({
      condition: 'fair',
      checked: false,
      comment: '',
      photoUrls: [],
      entry: { condition: 'fair', comment: 'Scuffed', photoUrls: ['/a.jpg'] },
    });
  });

  test('uses the presets after a paper entry report', () => {
    const entry = buildTestInspection({ format: 'paper', rooms: [] });

    expect(buildExitDraft(buildOptions({ entry })).rooms).toHaveLength(6);
  });
});
