import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip, LinkButton, OptionSheet, ProgressBar, Text } from '../../../components';
import { useSheet } from '../useSheet';

const CHIP_PROPS_BY_STATE = {
  signed: { tone: 'paid', icon: 'check-circle' },
  current: { tone: 'due', icon: 'draw' },
  waiting: { tone: 'neutral', icon: 'clock-outline' },
};

function SignerChip({ signer, currentSigner, onSelect }) {
  const { t } = useTranslation('inspections');
  const unsignedState = signer === currentSigner ? 'current' : 'waiting';
  const state = signer.signature ? 'signed' : unsignedState;

  return (
    <Pressable
      role="button"
      aria-label={t(`signature.steps.${state}`, { name: signer.name })}
      disabled={state !== 'waiting'}
      className="min-h-11 max-w-[46%] justify-center active:opacity-70"
      onPress={() => onSelect(signer)}
    >
      <Chip {...CHIP_PROPS_BY_STATE[state]} label={signer.name} />
    </Pressable>
  );
}

/** One line for any number of signers: rows of chips would push the pad off the screen. */
function SignerProgress({ signers, currentSigner, onSelect }) {
  const { t } = useTranslation('inspections');
  const sheet = useSheet();
  // Changing the signer unmounts the sheet, so the choice is applied once it has closed.
  const [chosenSigner, setChosenSigner] = useState(currentSigner);
  const remainingSigners = signers.filter((signer) => !signer.signature);
  const count = signers.length - remainingSigners.length;
  const label = t('signature.progress', { count, total: signers.length });

  return (
    <View className="-mt-2 mb-1">
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text variant="secondary" className="shrink">
          {label}
        </Text>
        {remainingSigners.length > 1 && (
          <LinkButton label={t('signature.changeSigner')} onPress={() => sheet.open()} />
        )}
      </View>
      <ProgressBar value={count / signers.length} label={label} />
      <OptionSheet
        visible={sheet.visible}
        title={t('signature.chooseSigner')}
        value={remainingSigners.indexOf(currentSigner)}
        options={remainingSigners.map(({ name }, index) => ({ value: index, label: name }))}
        onSelect={(index) => setChosenSigner(remainingSigners[index])}
        onClosed={() => onSelect(chosenSigner)}
        onClose={sheet.close}
      />
    </View>
  );
}

/** Shows who has signed, and lets anyone who has not sign next. */
export function SignerSteps({ signers, ...selectionProps }) {
  if (signers.length !== 2) return <SignerProgress signers={signers} {...selectionProps} />;

  return (
    <View className="-my-2 flex-row items-center gap-2">
      <SignerChip signer={signers[0]} {...selectionProps} />
      <View className="h-px flex-1 bg-strong" />
      <SignerChip signer={signers[1]} {...selectionProps} />
    </View>
  );
}
