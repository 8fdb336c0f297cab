import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { BottomSheet, Button, Notice, SignaturePad } from '../../components';
import { useAdapters } from '../../hooks/useAdapters';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getErrorMessage } from '../../i18n/errorMessages';
import { saveSignatureFile } from '../../sync';

/** `onSaved` receives the URL of the drawing, which is stored on the phone but not uploaded. */
export function SignatureSheet({ visible, onSaved, onClose }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const { haptics } = useAdapters();
  const padRef = useRef(null);
  const [hasSignature, setHasSignature] = useState(false);

  const saving = useAsyncAction(async () => {
    onSaved(await dispatch(saveSignatureFile(await padRef.current.exportPng())));
    haptics.playSuccess();
    onClose();
  });

  return (
    <BottomSheet
      visible={visible}
      title={t('signature.title')}
      // The header does not scroll, so it never competes with a stroke.
      header={
        <View className="rounded-card border border-border">
          <SignaturePad ref={padRef} caption={t('signature.caption')} onChange={setHasSignature} />
        </View>
      }
      footer={<Button label={t('signature.use')} disabled={!hasSignature} onPress={saving.run} />}
      onClose={onClose}
      onClosed={() => {
        setHasSignature(false);
        saving.clearError();
      }}
    >
      {saving.error && <Notice tone="late" message={getErrorMessage(saving.error)} />}
    </BottomSheet>
  );
}
