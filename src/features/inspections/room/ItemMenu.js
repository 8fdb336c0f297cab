import { useTranslation } from 'react-i18next';

import { ActionMenu } from '../../../components';
import {
  duplicateItem,
  moveItem,
  removeItem,
  setItemCondition,
  updateItem,
} from '../../../domain/inspections/edits';
import { MAX_ITEMS_PER_ROOM } from '../../../domain/inspections/limits';
import { useAdapters } from '../../../hooks/useAdapters';
import { useListActions } from '../useListActions';

/** The actions of the item whose id is the subject of `sheet`. */
export function ItemMenu({ sheet, nameSheet, room, isExit, editDraft }) {
  const { t } = useTranslation('inspections');
  const { crypto } = useAdapters();
  const buildListActions = useListActions(nameSheet);
  const item = room.items.find(({ id }) => id === sheet.subject);
  if (!item) return null;

  const itemPath = { roomId: room.id, itemId: item.id };
  const missingAction = {
    label: t('menu.markMissing'),
    icon: 'close-circle-outline',
    onPress: () => editDraft((draft) => setItemCondition(draft, itemPath, 'missing')),
  };
  const listActions = buildListActions({
    list: room.items,
    element: item,
    isFull: room.items.length >= MAX_ITEMS_PER_ROOM,
    isRemovable: item.entry === null,
    onRename: (name) => editDraft((draft) => updateItem(draft, itemPath, () => ({ name }))),
    onMove: (offset) => editDraft((draft) => moveItem(draft, itemPath, offset)),
    onDuplicate: () => editDraft((draft) => duplicateItem(draft, itemPath, crypto.createUuid)),
    onRemove: () => editDraft((draft) => removeItem(draft, itemPath)),
  });

  return (
    <ActionMenu
      visible={sheet.visible}
      title={item.name}
      actions={[isExit && item.condition !== 'missing' && missingAction, ...listActions]}
      onClose={sheet.close}
    />
  );
}
