import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ActionMenu,
  EmptyState,
  HeaderButton,
  MissingRecordScreen,
  Screen,
  showErrorSnackbar,
} from '../../components';
import { addItem, checkRemainingRoomItems } from '../../domain/inspections/edits';
import { MAX_ITEMS_PER_ROOM } from '../../domain/inspections/limits';
import { CheckRestButton } from '../../features/inspections/CheckRestButton';
import { ItemCard } from '../../features/inspections/ItemCard';
import { ItemMenu } from '../../features/inspections/ItemMenu';
import { NameSheet } from '../../features/inspections/NameSheet';
import { RoomFooter } from '../../features/inspections/RoomFooter';
import { useDraftEdit } from '../../features/inspections/useDraftEdit';
import { usePhotoImport } from '../../features/inspections/usePhotoImport';
import { useSheet } from '../../features/inspections/useSheet';
import { withDraft } from '../../features/inspections/withDraft';
import { useAdapters } from '../../hooks/useAdapters';

function InspectionRoom({ inspection, route: { params } }) {
  const { t } = useTranslation('inspections');
  const { crypto } = useAdapters();
  const editDraft = useDraftEdit(inspection.id);
  const photoImport = usePhotoImport(inspection.id);
  const menuSheet = useSheet();
  const nameSheet = useSheet();
  const scrollRef = useRef(null);
  // The item to scroll to once it is laid out: a blocker's, or the one just added.
  const scrollTargetId = useRef(params.itemId);
  const room = inspection.rooms.find(({ id }) => id === params.roomId);
  if (!room) return <MissingRecordScreen title={t('room.section')} />;

  function scrollToTarget(itemId, { y }) {
    if (itemId !== scrollTargetId.current) return;
    scrollTargetId.current = null;
    if (itemId !== room.items[0].id) scrollRef.current.scrollTo({ y });
  }

  function saveNewItem(name) {
    const id = crypto.createUuid();
    scrollTargetId.current = id;
    editDraft((draft) => addItem(draft, room.id, { id, name }));
  }

  function askNewItemName() {
    if (room.items.length >= MAX_ITEMS_PER_ROOM)
      showErrorSnackbar('item_limit_reached', 'inspections');
    else nameSheet.open({ title: t('item.add'), name: '', onSave: saveNewItem });
  }

  return (
    <Screen
      title={room.name}
      scrollRef={scrollRef}
      actions={<HeaderButton icon="plus" label={t('item.add')} onPress={askNewItemName} />}
      footer={
        <RoomFooter inspection={inspection} room={room} isFromSummary={params.isFromSummary} />
      }
    >
      {room.items.length === 0 ? (
        <EmptyState
          illustration="inspection"
          title={t('room.emptyTitle')}
          message={t('room.emptyMessage')}
          actionLabel={t('item.add')}
          onAction={askNewItemName}
        />
      ) : (
        <CheckRestButton
          rooms={[room]}
          onPress={() => editDraft((draft) => checkRemainingRoomItems(draft, room.id))}
        />
      )}
      {room.items.map((item) => (
        <View key={item.id} onLayout={(event) => scrollToTarget(item.id, event.nativeEvent.layout)}>
          <ItemCard
            inspectionId={inspection.id}
            roomId={room.id}
            item={item}
            isImporting={photoImport.importingTarget?.itemId === item.id}
            editDraft={editDraft}
            onAddPhoto={photoImport.chooseSource}
            onOpenMenu={menuSheet.open}
          />
        </View>
      ))}
      <ItemMenu
        sheet={menuSheet}
        nameSheet={nameSheet}
        room={room}
        isExit={inspection.kind === 'exit'}
        editDraft={editDraft}
      />
      <NameSheet sheet={nameSheet} />
      <ActionMenu {...photoImport.menuProps} />
    </Screen>
  );
}

export const InspectionRoomScreen = withDraft(InspectionRoom);
