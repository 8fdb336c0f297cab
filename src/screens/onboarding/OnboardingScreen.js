import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { HeaderTextButton, Screen } from '../../components';
import { OnboardingLeaseStep } from '../../features/leases/OnboardingLeaseStep';
import {
  selectOnlyRecord,
  selectStepCompletions,
  selectStepRoute,
  STEP_COUNT,
} from '../../features/onboarding/selectors';
import { ProfileStep, PropertyStep, TenantStep } from '../../features/onboarding/steps';
import { LoadFallback } from '../../features/records/LoadFallback';
import { selectIsOnboarding } from '../../features/session';
import { selectLandlord } from '../../sync';

function StepProgress({ step }) {
  return (
    <View aria-hidden className="flex-row gap-1.5">
      {Array.from({ length: STEP_COUNT }, (_, index) => (
        <View
          key={index}
          className={`h-1 flex-1 rounded-full ${index < step ? 'bg-white' : 'bg-white/40'}`}
        />
      ))}
    </View>
  );
}

/** Gives Android's back button the action of the header's arrow, when there is one. */
function useHardwareBack(onBack) {
  useFocusEffect(() => {
    if (!onBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  });
}

/**
 * `step` is 1, 2 or 3; step 3 asks for the lease once it has a `propertyId`. Each transition replaces the
 * route, so the form's guard asks before unsaved input is skipped.
 */
export function OnboardingScreen({ navigation, route }) {
  const { step = 1, propertyId } = route.params ?? {};
  const { t } = useTranslation('onboarding');
  const store = useStore();
  const isFirstRun = useSelector(selectIsOnboarding);
  const hasLandlord = useSelector((state) => Boolean(selectLandlord(state)));
  const completions = useSelector(selectStepCompletions, shallowEqual);
  const tenantId = useSelector((state) => selectOnlyRecord(state, 'tenants')?.id);

  const openStep = (params) => navigation.replace('Onboarding', params);

  // A resumed onboarding skips the steps that are already done.
  const nextStep =
    completions.findIndex((isDone, index) => index >= step && (isFirstRun || !isDone)) + 1;

  function advanceStep() {
    if (nextStep > 0) {
      // The first run has no tabs below it, so it must stay on this route until it finishes.
      if (isFirstRun) openStep({ step: nextStep });
      else navigation.replace(...selectStepRoute(store.getState(), nextStep));
      return;
    }
    navigation.popTo('Tabs');
  }

  const hasPreviousPage = Boolean(propertyId) || (isFirstRun && step > 1);
  const openPreviousPage = hasPreviousPage
    ? () => openStep({ step: propertyId ? step : step - 1 })
    : undefined;
  useHardwareBack(openPreviousPage);

  const isLastPage = step === STEP_COUNT ? Boolean(propertyId) : nextStep === 0;
  const bandProps = {
    title: t('stepTitle', { step, stepCount: STEP_COUNT }),
    leading: hasPreviousPage || navigation.canGoBack() ? 'back' : null,
    onBack: openPreviousPage,
    actions: <HeaderTextButton label={t('common:actions.skip')} onPress={advanceStep} />,
    headerContent: <StepProgress step={step} />,
  };
  const screenProps = {
    ...bandProps,
    submitLabel: isLastPage ? t('finish') : t('common:actions.continue'),
  };

  if (!hasLandlord) {
    return (
      <Screen {...bandProps}>
        <LoadFallback />
      </Screen>
    );
  }
  if (step === 1) return <ProfileStep screenProps={screenProps} onDone={advanceStep} />;
  if (step === 2) return <TenantStep screenProps={screenProps} onDone={advanceStep} />;
  if (!propertyId)
    return (
      <PropertyStep screenProps={screenProps} onDone={(id) => openStep({ step, propertyId: id })} />
    );
  return (
    <OnboardingLeaseStep
      propertyId={propertyId}
      tenantId={tenantId}
      screenProps={screenProps}
      onDone={advanceStep}
    />
  );
}
