import { buildEmptyDraft } from '../src/domain/inspections/drafts';
import { buildItem } from '../src/domain/inspections/presets';

export function createIdSequence(prefix = 'id') {
  let count = 0;
  return () => {
    count += 1;
    return `${prefix}-${count}`;
  };
}

export function buildTestItem(overrides = {}) {
  return { ...buildItem({ id: 'walls', name: 'Walls' }), ...overrides };
}

export function buildCheckedItem(overrides = {}) {
  return buildTestItem({ condition: 'good', checked: true, ...overrides });
}

/** Builds a checked exit item whose entry state is good, unless `entry` says otherwise. */
export function buildExitItem({ entry, ...overrides } = {}) {
  return buildCheckedItem({
    entry: { condition: 'good', comment: '', photoUrls: [], quantity: null, ...entry },
    ...overrides,
  });
}

export function buildTestRoom(overrides = {}) {
  return {
    id: 'living',
    name: 'Living room',
    type: 'livingRoom',
    items: [buildTestItem()],
    ...overrides,
  };
}

export function buildTestInspection(overrides = {}) {
  return {
    id: 'inspection-1',
    leaseId: 'lease-1',
    kind: 'entry',
    format: 'full',
    entryInspectionId: null,
    status: 'draft',
    startedAt: '2027-04-01T08:00:00.000Z',
    signedAt: null,
    conflictOfId: null,
    version: 'version-1',
    ...buildEmptyDraft('2027-04-01'),
    rooms: [buildTestRoom()],
    ...overrides,
  };
}
