import { Children } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { getErrorMessage } from '../../i18n/errorMessages';
import { Button } from '../Button';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { FooterActions } from '../scaffold/Footer';
import { Screen } from '../scaffold/Screen';
import { useFormSubmit } from './useFormSubmit';

export function FormCard({ className = '', ...cardProps }) {
  return <Card className={`gap-3.5 ${className}`} {...cardProps} />;
}

/** Puts fields side by side, and stacks them when the screen is too narrow. */
export function FieldRow({ hasWideFirstField = false, children }) {
  function getWidthClasses(index) {
    if (!hasWideFirstField) return 'min-w-[140px] flex-1';
    return index === 0 ? 'grow basis-[180px]' : 'grow basis-[110px]';
  }

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-3.5">
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} className={getWidthClasses(index)}>
          {child}
        </View>
      ))}
    </View>
  );
}

/**
 * A Screen for a react-hook-form `form`. `onSubmit` receives the parsed values and may navigate
 * away; an error that it throws is shown above the button, and the input stays.
 */
export function FormScreen({
  form,
  onSubmit,
  submitLabel,
  footerHint,
  errorNamespace,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const runUnguarded = useUnsavedChangesGuard(isDirty);
  const { submit, submitError } = useFormSubmit(form, (values) =>
    runUnguarded(() => onSubmit(values)),
  );

  // An invalid picker takes no focus, so its error can be out of view.
  const hint = Object.keys(errors).length > 0 ? t('checkFields') : footerHint;
  const footer = (
    <>
      {submitError && <Notice tone="late" message={getErrorMessage(submitError, errorNamespace)} />}
      <FooterActions hint={hint}>
        <Button label={submitLabel ?? t('actions.save')} loading={isSubmitting} onPress={submit} />
      </FooterActions>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer} {...screenProps}>
        {children}
      </Screen>
    </FormProvider>
  );
}
