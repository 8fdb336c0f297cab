export const TONE_BY_CONDITION = {
  new: 'due',
  good: 'paid',
  fair: 'partial',
  poor: 'late',
  missing: 'late',
};

export const ICON_BY_ROOM_TYPE = {
  entrance: 'door',
  livingRoom: 'sofa-outline',
  kitchen: 'stove',
  bedroom: 'bed-outline',
  bathroom: 'bathtub-outline',
  toilet: 'toilet',
  hallway: 'stairs',
  outdoor: 'tree-outline',
  cellar: 'archive-outline',
  parking: 'garage-variant',
  other: 'floor-plan',
  inventory: 'table-furniture',
};

export const ICON_BY_METER_KIND = {
  electricity: 'flash-outline',
  water: 'water-outline',
  gas: 'fire',
};

export const ICON_BY_REPORT_TYPE = {
  entry: 'home-import-outline',
  exit: 'home-export-outline',
  paper: 'file-image-outline',
  addendum: 'file-document-plus-outline',
};
