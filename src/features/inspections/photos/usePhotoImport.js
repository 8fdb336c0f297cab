import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { showErrorSnackbar, useConfirm } from '../../../components';
import { countFreePhotoSlots } from '../../../domain/inspections/photos';
import { useAdapters } from '../../../hooks/useAdapters';
import { attachPhoto } from '../draftThunks';
import { selectInspection } from '../selectors';
import { useConfirmEdit } from '../useDraftEdit';
import { useSheet } from '../useSheet';

/**
 * Lets a screen add photos. `chooseSource(target)` opens the ActionMenu that takes `menuProps`;
 * `importingTarget` is the target whose photos are being resized and stored, else null.
 */
export function usePhotoImport(inspectionId) {
  const { t } = useTranslation('inspections');
  const { camera } = useAdapters();
  const store = useStore();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const confirmEdit = useConfirmEdit(inspectionId);
  const sheet = useSheet();
  const [importingTarget, setImportingTarget] = useState(null);

  async function explainDeniedAccess(source) {
    const opensSettings = await confirm({
      title: t(`photos.denied.${source}`),
      message: t('photos.denied.message'),
      confirmLabel: t('photos.denied.openSettings'),
      cancelLabel: t('photos.denied.skip'),
    });
    if (opensSettings) await Linking.openSettings();
  }

  async function importPhotos(source, target) {
    const slotCount = countFreePhotoSlots(selectInspection(store.getState(), inspectionId), target);
    if (slotCount <= 0) return showErrorSnackbar('photo_limit_reached', 'inspections');
    if (!(await confirmEdit())) return;
    try {
      const { status, uris } =
        source === 'camera' ? await camera.takePhoto() : await camera.pickPhotos(slotCount);
      if (status === 'denied') await explainDeniedAccess(source);
      if (status !== 'picked') return;
      setImportingTarget(target);
      for (const uri of uris.slice(0, slotCount)) {
        await dispatch(attachPhoto({ inspectionId, target, uri }));
      }
      // Some Android pickers ignore the selection limit.
      if (uris.length > slotCount) showErrorSnackbar('photo_limit_reached', 'inspections');
    } catch {
      showErrorSnackbar('photo_not_saved', 'inspections');
    } finally {
      setImportingTarget(null);
    }
  }

  const actions = [
    { source: 'camera', icon: 'camera-outline' },
    { source: 'library', icon: 'image-multiple-outline' },
  ].map(({ source, icon }) => ({
    icon,
    label: t(`photos.sources.${source}`),
    onPress: () => importPhotos(source, sheet.subject),
  }));

  return {
    chooseSource: sheet.open,
    importingTarget,
    menuProps: { visible: sheet.visible, onClose: sheet.close, title: t('photos.add'), actions },
  };
}
