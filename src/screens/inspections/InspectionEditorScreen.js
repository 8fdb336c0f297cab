import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  Chip,
  HeaderMenu,
  Screen,
  SectionHeader,
  showErrorSnackbar,
  useConfirm,
} from '../../components';
import { AttachedPhotosSection } from '../../features/inspections/AttachedPhotosSection';
import { DetailsCard } from '../../features/inspections/DetailsCard';
import { DraftNotices } from '../../features/inspections/DraftNotices';
import { deleteInspection } from '../../features/inspections/draftThunks';
import { EditorFooter } from '../../features/inspections/EditorFooter';
import { getReportType } from '../../features/inspections/labels';
import { MetersCard } from '../../features/inspections/MetersCard';
import { OverviewCard, OverviewProgress } from '../../features/inspections/OverviewCard';
import { RoomsSection } from '../../features/inspections/RoomsSection';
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
        chip={<Chip tone="neutral" icon="content-save-check-outline" label={t('status.saved')} />}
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
