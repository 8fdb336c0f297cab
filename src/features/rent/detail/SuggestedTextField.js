import { View } from 'react-native';

import { FilterPill, TextField, useField } from '../../../components';

/** A text field with `suggestions` (`{label, text}`) that fill it in one tap. */
export function SuggestedTextField({ name, suggestions, ...fieldProps }) {
  const { value, onChange } = useField(name);

  return (
    <View className="gap-1">
      <TextField name={name} {...fieldProps} />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestions.map(({ label, text }) => (
          <FilterPill
            key={label}
            label={label}
            chevron={false}
            selected={value === text}
            onPress={() => onChange(value === text ? '' : text)}
          />
        ))}
      </View>
    </View>
  );
}
