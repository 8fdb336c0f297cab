import { ActionMenu } from '../../../components';
import { duplicateRoom, moveRoom, removeRoom, renameRoom } from '../../../domain/inspections/edits';
import { MAX_ROOMS } from '../../../domain/inspections/limits';
import { hasEntryItems } from '../../../domain/inspections/progress';
import { useAdapters } from '../../../hooks/useAdapters';
import { useListActions } from '../useListActions';

/** The actions of the room whose id is the subject of `sheet`. */
export function RoomMenu({ sheet, nameSheet, rooms, editDraft }) {
  const { crypto } = useAdapters();
  const buildListActions = useListActions(nameSheet);
  const room = rooms.find(({ id }) => id === sheet.subject);
  if (!room) return null;

  const actions = buildListActions({
    list: rooms,
    element: room,
    isFull: rooms.length >= MAX_ROOMS,
    isRemovable: !hasEntryItems(room),
    onRename: (name) => editDraft((draft) => renameRoom(draft, room.id, name)),
    onMove: (offset) => editDraft((draft) => moveRoom(draft, room.id, offset)),
    onDuplicate: () => editDraft((draft) => duplicateRoom(draft, room.id, crypto.createUuid)),
    onRemove: () => editDraft((draft) => removeRoom(draft, room.id)),
  });

  return (
    <ActionMenu visible={sheet.visible} title={room.name} actions={actions} onClose={sheet.close} />
  );
}
