import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconDisc, Row, RowGroup, SectionHeader } from '../../../components';
import { checkRemainingItems } from '../../../domain/inspections/edits';
import { CheckRemainingButton } from '../room/CheckRemainingButton';
import { useDraftEdit } from '../useDraftEdit';

const DETAILS_CODES = ['dateBeforeEntry', 'noRemarks'];

/** Lists what prevents signing; each row opens the screen where it is fixed. */
export function BlockerList({ inspection, blockers }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const editDraft = useDraftEdit(inspection.id);
  const inspectionId = inspection.id;

  function openBlocker({ code, roomId, itemId }) {
    if (roomId) {
      navigation.push('InspectionRoom', { inspectionId, roomId, itemId, isFromSummary: true });
    } else if (code === 'profileIncomplete') {
      navigation.navigate('ProfileForm');
    } else {
      navigation.popTo('InspectionEditor', {
        inspectionId,
        showsDetails: DETAILS_CODES.includes(code),
      });
    }
  }

  return (
    <>
      <SectionHeader title={t('blockers.title')} />
      {blockers.some(({ code }) => code === 'uncheckedItems') && (
        <CheckRemainingButton
          rooms={inspection.rooms}
          onPress={() => editDraft(checkRemainingItems)}
        />
      )}
      <RowGroup>
        {blockers.map((blocker) => {
          const text = t(`blockers.${blocker.code}`, { count: blocker.count });
          return (
            <Row
              key={blocker.roomId ?? blocker.code}
              leading={<IconDisc icon="alert-circle-outline" tone="partial" />}
              title={blocker.roomName ?? text}
              subtitle={blocker.roomName && text}
              chevron
              onPress={() => openBlocker(blocker)}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
