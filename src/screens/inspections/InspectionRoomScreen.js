import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenu,
  EmptyState,
  HeaderButton,
  ListScreen,
  MissingRecordScreen,
  showErrorSnackbar,
} from '../../components';
import { addItem, checkRemainingRoomItems } from '../../domain/inspections/edits';
import { MAX_ITEMS_PER_ROOM } from '../../domain/inspections/limits';
import { NameSheet } from '../../features/inspections/NameSheet';
import { usePhotoImport } from '../../features/inspections/photos/usePhotoImport';
import { CheckRemainingButton } from '../../features/inspections/room/CheckRemainingButton';
import { ItemCard } from '../../features/inspections/room/ItemCard';
import { ItemMenu } from '../../features/inspections/room/ItemMenu';
import { RoomFooter } from '../../features/inspections/room/RoomFooter';
import { useDraftEdit } from '../../features/inspections/useDraftEdit';
import { useSheet } from '../../features/inspections/useSheet';
import { withDraft } from '../../features/inspections/withDraft';
import { useAdapters } from '../../hooks/useAdapters';

// Keeps the control above the first item in view.
const SCROLL_MARGIN = 72;

function InspectionRoom({ inspection, route: { params } }) {
  const { t } = useTranslation('inspections');
  const { crypto } = useAdapters();
  const editDraft = useDraftEdit(inspection.id);
  const photoImport = usePhotoImport(inspection.id);
  const menuSheet = useSheet();
  const nameSheet = useSheet();
  const listRef = useRef(null);
  // The item to scroll to once it is laid out: a blocker's, or the one just added.
  const scrollTargetId = useRef(params.itemId);
  const room = inspection.rooms.find(({ id }) => id === params.roomId);
  if (!room) return <MissingRecordScreen title={t('room.section')} />;

  function scrollToTarget() {
    const index = room.items.findIndex(({ id }) => id === scrollTargetId.current);
    if (index === -1) return;
    scrollTargetId.current = null;
    listRef.current.scrollToIndex({ index, viewOffset: -SCROLL_MARGIN, animated: true });
  }

  function saveNewItem(name) {
    const id = crypto.createUuid();
    scrollTargetId.current = id;
    editDraft((draft) => addItem(draft, room.id, { id, name }));
  }

  function promptForItemName() {
    if (room.items.length >= MAX_ITEMS_PER_ROOM) {
      showErrorSnackbar('item_limit_reached', 'inspections');
      return;
    }
    nameSheet.open({ title: t('item.add'), name: '', onSave: saveNewItem });
  }

  const renderItem = ({ item }) => (
    <ItemCard
      // The list recycles its cells; the key keeps a card's typed text and focus with its item.
      key={item.id}
      inspectionId={inspection.id}
      roomId={room.id}
      item={item}
      isImporting={photoImport.importingTarget?.itemId === item.id}
      editDraft={editDraft}
      onAddPhoto={photoImport.chooseSource}
      onOpenMenu={menuSheet.open}
    />
  );

  return (
    <>
      <ListScreen
        hasInputs
        ref={listRef}
        title={room.name}
        actions={<HeaderButton icon="plus" label={t('item.add')} onPress={promptForItemName} />}
        header={
          room.items.length > 0 && (
            <CheckRemainingButton
              rooms={[room]}
              onPress={() => editDraft((draft) => checkRemainingRoomItems(draft, room.id))}
            />
          )
        }
        empty={
          <EmptyState
            illustration="inspection"
            title={t('room.emptyTitle')}
            message={t('room.emptyMessage')}
            actionLabel={t('item.add')}
            onAction={promptForItemName}
          />
        }
        footer={
          <RoomFooter inspection={inspection} room={room} isFromSummary={params.isFromSummary} />
        }
        data={room.items}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        onCommitLayoutEffect={scrollToTarget}
      />
      <ItemMenu
        sheet={menuSheet}
        nameSheet={nameSheet}
        room={room}
        isExit={inspection.kind === 'exit'}
        editDraft={editDraft}
      />
      <NameSheet sheet={nameSheet} />
      <ActionMenu {...photoImport.menuProps} />
    </>
  );
}

export const InspectionRoomScreen = withDraft(InspectionRoom);
