import DateTimePicker from '@react-native-community/datetimepicker';
import { endOfDay, format, parse } from 'date-fns';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { BottomSheet, Button } from '../components';
import { useColors, useScheme } from '../theme/ThemeProvider';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
// A time is placed on a day without a daylight saving change, where every time exists.
const REFERENCE_DATE = new Date(2000, 0, 15);
const IOS_LOCALES = { en: 'en_GB', fr: 'fr_FR' };
const MONDAY = 1;

const parseValue = (value, mode) => parse(value, VALUE_FORMATS[mode], REFERENCE_DATE);

/** Returns a function whose identity never changes and that calls the latest `callback`. */
function useStableCallback(callback) {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
}

function AndroidDialog({ initialDate, onConfirm, onCancel, ...pickerProps }) {
  // A new callback identity reopens the dialog and resets the date that is being picked.
  const handleValueChange = useStableCallback((event, date) => onConfirm(date));
  const handleDismiss = useStableCallback(onCancel);

  return (
    <DateTimePicker
      {...pickerProps}
      value={initialDate}
      is24Hour
      firstDayOfWeek={MONDAY}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

// The iOS picker is a plain view, so it needs a sheet and a button around it.
function IosSheet({ initialDate, onConfirm, onCancel, ...pickerProps }) {
  const { t, i18n } = useTranslation();
  const { accent } = useColors();
  const scheme = useScheme();
  const [date, setDate] = useState(initialDate);
  // The parent unmounts this component on either callback, so both wait until the sheet has closed.
  const [outcome, setOutcome] = useState(null);

  return (
    <BottomSheet
      visible={outcome === null}
      onClose={() => setOutcome('cancelled')}
      onClosed={() => (outcome === 'confirmed' ? onConfirm(date) : onCancel())}
      footer={<Button label={t('actions.done')} onPress={() => setOutcome('confirmed')} />}
    >
      <View className="items-center">
        <DateTimePicker
          {...pickerProps}
          value={date}
          display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
          locale={IOS_LOCALES[i18n.language]}
          accentColor={accent}
          themeVariant={scheme}
          onValueChange={(event, pickedDate) => setDate(pickedDate)}
        />
      </View>
    </BottomSheet>
  );
}

/** The system's picker, mounted only while picking. Values are YYYY-MM-DD, or HH:MM for a time. */
export function DatePicker({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const PlatformPicker = Platform.OS === 'ios' ? IosSheet : AndroidDialog;
  return (
    <PlatformPicker
      mode={mode}
      initialDate={parseValue(value, mode)}
      minimumDate={minimumDate ? parseValue(minimumDate, 'date') : undefined}
      maximumDate={maximumDate ? endOfDay(parseValue(maximumDate, 'date')) : undefined}
      onConfirm={(date) => onConfirm(format(date, VALUE_FORMATS[mode]))}
      onCancel={onCancel}
    />
  );
}
