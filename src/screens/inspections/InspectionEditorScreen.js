import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { HeaderMenu, Screen, SectionHeader, showErrorSnackbar, useConfirm } from '../../components';
import { getReportType } from '../../domain/inspections/reportType';
import { deleteInspection } from '../../features/inspections/draftThunks';
import { AttachedPhotosSection } from '../../features/inspections/editor/AttachedPhotosSection';
import { DetailsCard } from '../../features/inspections/editor/DetailsCard';
import { DraftNotices } from '../../features/inspections/editor/DraftNotices';
import { EditorFooter } from '../../features/inspections/editor/EditorFooter';
import { MetersCard } from '../../features/inspections/editor/MetersCard';
import { RoomsSection } from '../../features/inspections/editor/RoomsSection';
import { OverviewCard, OverviewProgress } from '../../features/inspections/OverviewCard';
import { StatusChip } from '../../features/inspections/StatusChip';
import { useDraftEdit } from '../../features/inspections/useDraftEdit';
import { withDraft } from '../../features/inspections/withDraft';

function InspectionEditor({ inspection, navigation, route }) {
  const { t } = useTranslation('inspections');
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const { id: inspectionId, format } = inspection;
  const editDraft = useDraftEdit(inspectionId);
  const scrollRef = useRef(null);

  useEffect(() => {
    if (route.params.showsDetails) scrollRef.current.scrollToEnd();
  }, [route.params]);

  const openRoom = useCallback(
    (roomId) => navigation.navigate('InspectionRoom', { inspectionId, roomId }),
    [inspectionId, navigation],
  );
  const openSummary = () => navigation.navigate('InspectionSummary', { inspectionId });

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    dispatch(deleteInspection(inspectionId)).catch(showErrorSnackbar);
  }

  const menuActions = [
    format !== 'paper' && { label: t('editor.review'), icon: 'draw', onPress: openSummary },
    {
      label: t('editor.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <Screen
      overlap
      scrollRef={scrollRef}
      title={t(`types.${getReportType(inspection)}`)}
      actions={<HeaderMenu actions={menuActions} />}
      footer={
        <EditorFooter inspection={inspection} onOpenRoom={openRoom} onOpenSummary={openSummary} />
      }
    >
      <OverviewCard
        inspection={inspection}
        chip={<StatusChip inspection={inspection} isInEditor />}
      >
        <OverviewProgress inspection={inspection} />
      </OverviewCard>
      <DraftNotices inspection={inspection} />
      {format !== 'addendum' && (
        <MetersCard
          meters={inspection.meters}
          keysCount={inspection.keysCount}
          onOpen={(field) => navigation.navigate('InspectionMeters', { inspectionId, field })}
        />
      )}
      {format === 'full' && (
        <>
          <RoomsSection rooms={inspection.rooms} editDraft={editDraft} onOpenRoom={openRoom} />
          <SectionHeader title={t('details.title')} />
        </>
      )}
      <DetailsCard inspection={inspection} editDraft={editDraft} />
      {format !== 'full' && <AttachedPhotosSection inspection={inspection} />}
    </Screen>
  );
}

export const InspectionEditorScreen = withDraft(InspectionEditor);
