import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RowGroup, SectionHeader } from '../../components';
import { useAdapters } from '../../hooks/useAdapters';
import { saveProfile } from '../profile/profileThunks';
import { selectPreferences, updatePreferences } from '../session';
import { ChoiceRow } from './ChoiceRow';
import { LANGUAGE_OPTIONS } from './languages';
import { LinkRow } from './LinkRow';
import { REMINDER_FIELDS } from './reminderFields';
import { changeAppLanguage } from './settingsThunks';
import { buildTimeZoneOptions } from './timeZones';
import { useSaveSetting } from './useSaveSetting';

const APPEARANCE_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
};

export function AppSettings({ landlord }) {
  const { t } = useTranslation('account');
  const { locale } = useAdapters();
  const preferences = useSelector(selectPreferences);
  const saveSetting = useSaveSetting();

  const reminderCount = REMINDER_FIELDS.filter((field) => landlord[field]).length;
  const appearanceOptions = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`settings.appearances.${value}`),
  }));
  const timeZoneOptions = buildTimeZoneOptions(
    { selectedTimeZone: landlord.timeZone, phoneTimeZone: locale.getTimeZone() },
    t,
  );

  return (
    <>
      <SectionHeader title={t('settings.sections.app')} />
      <RowGroup>
        <LinkRow
          routeName="ReminderSettings"
          icon="bell-outline"
          title={t('reminders.title')}
          subtitle={
            reminderCount > 0
              ? t('reminders.summary', { count: reminderCount, time: landlord.reminderTime })
              : t('reminders.off')
          }
        />
        <ChoiceRow
          icon="earth"
          title={t('timeZone.title')}
          hint={t('timeZone.hint')}
          options={timeZoneOptions}
          value={landlord.timeZone}
          onSelect={(timeZone) => saveSetting(saveProfile({ timeZone }))}
        />
        <ChoiceRow
          icon="translate"
          title={t('settings.appLanguage')}
          options={[{ value: null, label: t('settings.phoneLanguage') }, ...LANGUAGE_OPTIONS]}
          value={preferences.language}
          onSelect={(language) => saveSetting(changeAppLanguage(language))}
        />
        <ChoiceRow
          icon="theme-light-dark"
          title={t('settings.appearance')}
          options={appearanceOptions}
          value={preferences.appearance}
          onSelect={(appearance) => saveSetting(updatePreferences({ appearance }))}
        />
      </RowGroup>
    </>
  );
}
