import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip } from '../../components';

function getStep(signer, currentSigner) {
  if (signer.signature) return { state: 'signed', tone: 'paid', icon: 'check-circle' };
  if (signer === currentSigner) return { state: 'current', tone: 'due', icon: 'draw' };
  return { state: 'waiting', tone: 'neutral', icon: 'clock-outline' };
}

/** Shows who has signed. Pressing someone who has not lets them sign next. */
export function SignerSteps({ signers, currentSigner, onSelect }) {
  const { t } = useTranslation('inspections');
  return (
    <View className="-my-2 flex-row flex-wrap items-center gap-x-2">
      {signers.map((signer, index) => {
        const { state, ...chip } = getStep(signer, currentSigner);
        return (
          <Fragment key={signer.tenantId}>
            {index > 0 && signers.length === 2 && <View className="h-px flex-1 bg-strong" />}
            <Pressable
              role="button"
              aria-label={t(`signature.steps.${state}`, { name: signer.name })}
              disabled={state !== 'waiting'}
              className="min-h-11 max-w-[46%] justify-center active:opacity-70"
              onPress={() => onSelect(signer)}
            >
              <Chip {...chip} label={signer.name} />
            </Pressable>
          </Fragment>
        );
      })}
    </View>
  );
}
