import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { matchesSearch, MIN_SEARCHABLE_COUNT } from '../../domain/search';
import { DividedList } from '../Card';
import { SearchBox } from '../controls/SearchBox';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Text } from '../Text';
import { BottomSheet } from './BottomSheet';

export function OptionSheet({
  visible,
  title,
  options,
  value,
  searchable = options.length >= MIN_SEARCHABLE_COUNT,
  footer,
  onSelect,
  onClose,
  onClosed,
}) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter((option) =>
    matchesSearch(query, [option.label, option.description]),
  );
  return (
    <BottomSheet
      visible={visible}
      title={title}
      header={
        searchable && <SearchBox value={query} onChangeText={setQuery} placeholder={t('search')} />
      }
      footer={footer}
      onClose={onClose}
      onClosed={() => {
        setQuery('');
        onClosed?.();
      }}
    >
      <View role="radiogroup" aria-label={title}>
        <DividedList>
          {matches.map((option) => (
            <Row
              key={String(option.value)}
              role="radio"
              aria-checked={option.value === value}
              icon={option.icon}
              title={option.label}
              subtitle={option.description}
              trailing={option.value === value && <Icon name="check" color="accent" />}
              onPress={() => {
                onSelect(option.value);
                onClose();
              }}
            />
          ))}
        </DividedList>
      </View>
      {matches.length === 0 && (
        <Text color="muted" className="pb-8 text-center">
          {t('noResults.title')}
        </Text>
      )}
    </BottomSheet>
  );
}
