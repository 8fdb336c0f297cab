import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { Screen } from './Screen';

/** Replaces a screen whose record was deleted, on another phone for example. */
export function MissingRecordScreen({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        illustration="search"
        title={t('missingRecord.title')}
        message={t('missingRecord.message')}
        actionLabel={t('missingRecord.action')}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
