import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Button, Card, Row, RowGroup, Text, useField } from '../../components';
import { useFileUri } from '../../hooks/useFileUri';
import { SignatureSheet } from './SignatureSheet';

/** The ink is dark, so the image sits on white in both themes. */
function SignaturePreview({ signatureUrl }) {
  const { t } = useTranslation('onboarding');
  const uri = useFileUri(signatureUrl);
  return (
    <View className="h-24 justify-center rounded-control border border-border bg-white p-3">
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={t('signature.title')}
          contentFit="contain"
          style={{ flex: 1 }}
        />
      ) : (
        <Text variant="secondary" color="ink" className="text-center">
          {t('signature.notDownloaded')}
        </Text>
      )}
    </View>
  );
}

/** Edits the form's `signatureUrl`. A drawing is a file on the phone until the form is saved. */
export function SignatureField() {
  const { t } = useTranslation('onboarding');
  const { value: signatureUrl, onChange } = useField('signatureUrl');
  const [isDrawing, setIsDrawing] = useState(false);

  function openSheet() {
    Keyboard.dismiss();
    setIsDrawing(true);
  }

  return (
    <>
      {signatureUrl ? (
        <Card className="gap-1.5 pb-1.5">
          <Text variant="secondary" weight="semibold" color="text">
            {t('signature.title')}
          </Text>
          <SignaturePreview signatureUrl={signatureUrl} />
          <View className="flex-row justify-around">
            <Button
              variant="text"
              size="small"
              icon="draw-pen"
              label={t('signature.redraw')}
              onPress={openSheet}
            />
            <Button
              variant="text"
              size="small"
              icon="close"
              label={t('signature.remove')}
              onPress={() => onChange(null)}
            />
          </View>
        </Card>
      ) : (
        <RowGroup>
          <Row
            icon="draw-pen"
            title={t('signature.add')}
            subtitle={t('signature.addHint')}
            chevron
            onPress={openSheet}
          />
        </RowGroup>
      )}
      <SignatureSheet visible={isDrawing} onSaved={onChange} onClose={() => setIsDrawing(false)} />
    </>
  );
}
