import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  Button,
  Card,
  Checkbox,
  FooterActions,
  Row,
  RowGroup,
  Screen,
  showErrorSnackbar,
  SignaturePad,
  Text,
} from '../../../components';
import { isInventory } from '../../../domain/inspections/presets';
import { getProgress } from '../../../domain/inspections/progress';
import { joinDetails } from '../../../domain/text';
import { useIsShortViewport } from '../../../hooks/useIsShortViewport';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSheet } from '../useSheet';
import { RepresentativeSheet } from './RepresentativeSheet';

// The pad captures drags, so on a short phone the form shrinks to keep the checkbox in view.
const MIN_REGULAR_HEIGHT = 780;

function ReadReportCard({ inspection }) {
  const { t } = useTranslation('inspections');
  const navigation = useNavigation();
  const isShort = useIsShortViewport();
  const { itemCount, changedCount } = getProgress(inspection);
  const counts = joinDetails([
    t('counts.rooms', { count: inspection.rooms.filter((room) => !isInventory(room)).length }),
    t('counts.items', { count: itemCount }),
    changedCount > 0 && t('counts.changes', { count: changedCount }),
  ]);
  const subtitle = itemCount > 0 ? counts : t('types.addendum');

  return (
    <RowGroup>
      <Row
        icon={isShort ? undefined : 'file-eye-outline'}
        title={t('signature.read')}
        subtitle={isShort ? undefined : subtitle}
        chevron
        onPress={() =>
          navigation.push('InspectionSummary', { inspectionId: inspection.id, isReadOnly: true })
        }
      />
    </RowGroup>
  );
}

function getHintKey({ hasSignature, isApproved, isLast }) {
  if (!hasSignature) return 'signature.hints.draw';
  if (!isApproved) return 'signature.hints.approve';
  return isLast ? 'signature.hints.final' : 'signature.hints.others';
}

/** Collects one signature. Mount it with a key per signer, so that its state is reset. */
export function SignatureForm({ inspection, signer, greetingName, isLast, steps, onSign }) {
  const { t } = useTranslation('inspections');
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const padRef = useRef(null);
  const representativeSheet = useSheet();
  const [representative, setRepresentative] = useState(null);
  const [hasSignature, setHasSignature] = useState(false);
  const [isDrawing, setIsDrawing] = useState(false);
  const [isApproved, setIsApproved] = useState(false);

  const submission = useAsyncAction(async () => {
    try {
      await onSign({ representative, pngBase64: await padRef.current.exportPng() });
    } catch (error) {
      showErrorSnackbar(error, 'inspections');
    }
  });

  function changeRepresentative(nextRepresentative) {
    setRepresentative(nextRepresentative);
    setIsApproved(false);
    padRef.current.clear();
  }

  const caption = representative
    ? t('representative.caption', { name: representative.name, signerName: signer.name })
    : t(`signature.captions.${signer.role}`, { name: signer.name });

  return (
    <Screen
      title={t('signature.title')}
      scrollEnabled={!isDrawing}
      footer={
        <FooterActions hint={t(getHintKey({ hasSignature, isApproved, isLast }))}>
          <Button
            icon={isLast ? 'lock-outline' : undefined}
            label={t(isLast ? 'signature.finish' : 'signature.continue')}
            disabled={!hasSignature || !isApproved}
            loading={submission.isRunning}
            onPress={submission.run}
          />
        </FooterActions>
      }
    >
      {steps}
      <View>
        <Text variant={isCompact ? 'heading' : 'title'} role="heading">
          {t('signature.turn', { name: representative?.name ?? greetingName })}
        </Text>
        {!isCompact && <Text color="muted">{t('signature.instruction')}</Text>}
      </View>
      <ReadReportCard inspection={inspection} />
      <SignaturePad
        ref={padRef}
        caption={caption}
        height={isCompact ? 185 : 240}
        onChange={setHasSignature}
        onDrawingChange={setIsDrawing}
      />
      <Card padded={false} className="px-4 py-1">
        <Checkbox label={t('signature.approve')} checked={isApproved} onChange={setIsApproved} />
      </Card>
      <Button
        variant="text"
        size="small"
        label={t(representative ? 'representative.remove' : 'representative.add', {
          name: greetingName,
        })}
        onPress={() => (representative ? changeRepresentative(null) : representativeSheet.open())}
      />
      {representativeSheet.visible && (
        <RepresentativeSheet
          signerName={signer.name}
          onClosed={(entered) => {
            representativeSheet.close();
            if (entered) changeRepresentative(entered);
          }}
        />
      )}
    </Screen>
  );
}
