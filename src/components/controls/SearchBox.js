import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { shadows } from '../../theme/tokens';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { BareInput } from './Input';

export function SearchBox({ value, onChangeText, placeholder, raised = false }) {
  const { t } = useTranslation();
  return (
    <View
      className={`min-h-[50px] flex-row items-center gap-2.5 bg-surface pl-4 pr-1 ${raised ? 'rounded-card' : 'rounded-control border border-border'}`}
      style={raised ? shadows.raised : undefined}
    >
      <Icon name="magnify" />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton icon="close-circle" label={t('clearSearch')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
}
