import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, FooterActions, showErrorSnackbar, useConfirm } from '../../../components';
import { hasUncheckedItems } from '../../../domain/inspections/progress';
import { useDraftContent } from '../signing/useDraftContent';
import { lockInspection } from '../signingThunks';

function PaperFooter({ inspection }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const blockerCode = useDraftContent(inspection).blockers[0]?.code;

  async function confirmRecording() {
    const isConfirmed = await confirm({
      title: t('paper.confirmTitle'),
      message: t('paper.confirmMessage'),
      confirmLabel: t('paper.confirm'),
    });
    if (!isConfirmed) return;
    try {
      const isLocked = await dispatch(lockInspection(inspection.id));
      if (!isLocked) showErrorSnackbar('paper_report_changed', 'inspections');
    } catch (error) {
      showErrorSnackbar(error, 'inspections');
    }
  }

  if (blockerCode === 'profileIncomplete') {
    const openProfile = () => navigation.navigate('ProfileForm');
    return <Button label={t('blockers.profileIncomplete')} onPress={openProfile} />;
  }
  return (
    <FooterActions hint={blockerCode && t(`blockers.${blockerCode}`)}>
      <Button
        icon="lock-outline"
        label={t('paper.save')}
        disabled={Boolean(blockerCode)}
        onPress={confirmRecording}
      />
    </FooterActions>
  );
}

/** The editor's one primary action: the next step of this draft. */
export function EditorFooter({ inspection, onOpenRoom, onOpenSummary }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  if (inspection.format === 'paper') return <PaperFooter inspection={inspection} />;

  if (inspection.signatures.length > 0) {
    const openSignatures = () =>
      navigation.navigate('InspectionSignature', { inspectionId: inspection.id });
    return <Button icon="draw" label={t('editor.resumeSigning')} onPress={openSignatures} />;
  }
  const nextRoom = inspection.rooms.find(hasUncheckedItems);
  if (nextRoom) {
    const label = t('editor.continueWith', { name: nextRoom.name });
    return <Button label={label} onPress={() => onOpenRoom(nextRoom.id)} />;
  }
  return <Button label={t('editor.review')} onPress={onOpenSummary} />;
}
