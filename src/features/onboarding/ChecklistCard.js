import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import { Card, DividedList, Icon, ProgressBar, Text } from '../../components';
import {
  selectIsChecklistOpen,
  selectStepCompletions,
  selectStepRoute,
  STEP_COUNT,
} from './selectors';

const STEP_KEYS = ['profile', 'tenant', 'lease'];
const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 py-2';

function ChecklistRow({ label, isDone, onPress }) {
  const { t } = useTranslation('onboarding');
  if (isDone) {
    return (
      <View accessible className={ROW_CLASSES}>
        <Icon name="check-circle" size={24} color="success" />
        <Text
          weight="medium"
          color="muted"
          className="flex-1"
          accessibilityLabel={t('checklist.done', { label })}
        >
          {label}
        </Text>
      </View>
    );
  }
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:opacity-60`}>
      <Icon name="circle-outline" size={24} color="strong" />
      <Text weight="medium" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-right" />
    </Pressable>
  );
}

/** Lists the onboarding steps until all are done. An open step resumes the onboarding. */
export function ChecklistCard({ raised = true }) {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  const store = useStore();
  const isOpen = useSelector(selectIsChecklistOpen);
  const completions = useSelector(selectStepCompletions, shallowEqual);
  if (!isOpen) return null;

  const openStep = (step) => navigation.navigate(...selectStepRoute(store.getState(), step));
  const doneCount = completions.filter(Boolean).length;
  return (
    <Card raised={raised} padded={false} className="px-4 pb-1 pt-4">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="row" className="flex-1">
          {t('checklist.title')}
        </Text>
        <Text variant="secondary">
          {t('checklist.progress', { doneCount, stepCount: STEP_COUNT })}
        </Text>
      </View>
      <ProgressBar
        value={doneCount / STEP_COUNT}
        label={t('checklist.title')}
        className="mb-1 mt-2.5"
      />
      <DividedList>
        {STEP_KEYS.map((key, index) => (
          <ChecklistRow
            key={key}
            label={t(`checklist.${key}`)}
            isDone={completions[index]}
            onPress={() => openStep(index + 1)}
          />
        ))}
      </DividedList>
    </Card>
  );
}
