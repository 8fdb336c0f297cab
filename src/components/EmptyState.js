import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Illustration } from './illustrations/Illustration';
import { Text } from './Text';

export function EmptyState({ illustration, title, message, actionLabel, actionIcon, onAction }) {
  return (
    <View className="items-center px-6 py-8">
      <Illustration name={illustration} width={210} />
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="muted" className="mt-2 max-w-[300px] text-center">
          {message}
        </Text>
      )}
      {actionLabel && (
        <Button
          label={actionLabel}
          icon={actionIcon}
          onPress={onAction}
          className="mt-5 min-w-48"
        />
      )}
    </View>
  );
}

export function ErrorState({ illustration = 'offline', title, message, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={illustration}
      title={title ?? t('loadFailed.title')}
      message={message ?? t('loadFailed.message')}
      actionLabel={t('actions.retry')}
      actionIcon="refresh"
      onAction={onRetry}
    />
  );
}
