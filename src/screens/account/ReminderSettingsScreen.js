import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Row, RowGroup, Screen, SectionHeader, SwitchRow, Text } from '../../components';
import { PermissionNotice } from '../../features/notifications/PermissionNotice';
import { saveProfile } from '../../features/profile/profileThunks';
import { REMINDER_FIELDS } from '../../features/settings/reminderFields';
import { useSaveSetting } from '../../features/settings/useSaveSetting';
import { useAdapters } from '../../hooks/useAdapters';
import { selectLandlord } from '../../sync';

export function ReminderSettingsScreen() {
  const { t } = useTranslation('account');
  const { DatePicker } = useAdapters();
  const landlord = useSelector(selectLandlord);
  const saveSetting = useSaveSetting();
  const [isPickingTime, setIsPickingTime] = useState(false);

  function saveTime(reminderTime) {
    setIsPickingTime(false);
    saveSetting(saveProfile({ reminderTime }));
  }

  return (
    <Screen overlap title={t('reminders.title')}>
      <RowGroup raised>
        <Row
          icon="clock-outline"
          title={t('reminders.time')}
          trailing={
            <Text variant="heading" color="accent">
              {landlord.reminderTime}
            </Text>
          }
          chevron
          onPress={() => setIsPickingTime(true)}
        />
      </RowGroup>
      <PermissionNotice />
      <SectionHeader title={t('reminders.when')} />
      <RowGroup>
        {REMINDER_FIELDS.map((field) => (
          <SwitchRow
            key={field}
            label={t(`reminders.${field}.label`)}
            description={t(`reminders.${field}.description`)}
            value={landlord[field]}
            onChange={(isEnabled) => saveSetting(saveProfile({ [field]: isEnabled }))}
          />
        ))}
      </RowGroup>
      <Text variant="secondary" className="px-4 pt-1 text-center">
        {t('reminders.note')}
      </Text>
      {isPickingTime && (
        <DatePicker
          mode="time"
          value={landlord.reminderTime}
          onConfirm={saveTime}
          onCancel={() => setIsPickingTime(false)}
        />
      )}
    </Screen>
  );
}
