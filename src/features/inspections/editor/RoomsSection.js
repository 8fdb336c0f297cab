import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ActionMenu, Notice, RowGroup, SectionHeader } from '../../../components';
import { addRoom } from '../../../domain/inspections/edits';
import { MAX_ROOMS } from '../../../domain/inspections/limits';
import { ROOM_NAMES } from '../../../domain/inspections/presetNames';
import { buildPresetRoom, isInventory, ROOM_TYPES } from '../../../domain/inspections/presets';
import { useAdapters } from '../../../hooks/useAdapters';
import { selectLandlord } from '../../../sync';
import { ICON_BY_ROOM_TYPE } from '../appearance';
import { NameSheet } from '../NameSheet';
import { useSheet } from '../useSheet';
import { RoomMenu } from './RoomMenu';
import { RoomRow } from './RoomRow';

export function RoomsSection({ rooms, editDraft, onOpenRoom }) {
  const { t } = useTranslation('inspections');
  const { crypto } = useAdapters();
  const language = useSelector((state) => selectLandlord(state).documentLanguage);
  const typeSheet = useSheet();
  const menuSheet = useSheet();
  const nameSheet = useSheet();
  const isFull = rooms.length >= MAX_ROOMS;

  function addPresetRoom(type, overrides) {
    editDraft((draft) => {
      const options = { language, createId: crypto.createUuid, siblings: draft.rooms };
      return addRoom(draft, { ...buildPresetRoom(type, options), ...overrides });
    });
  }

  function buildTypeAction(type) {
    const icon = ICON_BY_ROOM_TYPE[type];
    if (type !== 'other') {
      return { icon, label: ROOM_NAMES[type][language], onPress: () => addPresetRoom(type) };
    }
    const onSave = (name) => addPresetRoom(type, { name });
    const onPress = () => nameSheet.open({ title: t('room.add'), name: '', onSave });
    return { icon, label: t('room.other'), onPress };
  }

  const presetTypes = ROOM_TYPES.filter(
    (type) => type !== 'other' && (type !== 'inventory' || !rooms.some(isInventory)),
  );

  return (
    <>
      <SectionHeader
        title={t('room.section')}
        actionLabel={isFull ? undefined : t('room.add')}
        onAction={() => typeSheet.open()}
      />
      {rooms.length === 0 ? (
        <Notice icon="floor-plan" title={t('blockers.noRoom')} onPress={() => typeSheet.open()} />
      ) : (
        <RowGroup>
          {rooms.map((room) => (
            <RoomRow key={room.id} room={room} onOpen={onOpenRoom} onOpenMenu={menuSheet.open} />
          ))}
        </RowGroup>
      )}
      {isFull && <Notice tone="neutral" title={t('room.limit', { limit: MAX_ROOMS })} />}
      <ActionMenu
        visible={typeSheet.visible}
        title={t('room.add')}
        actions={[...presetTypes, 'other'].map(buildTypeAction)}
        onClose={typeSheet.close}
      />
      <RoomMenu sheet={menuSheet} nameSheet={nameSheet} rooms={rooms} editDraft={editDraft} />
      <NameSheet sheet={nameSheet} />
    </>
  );
}
