import { useState } from 'react';

import { OptionSheet, Row, Text } from '../../components';

/** A row that shows the selected option, and opens the others in a sheet above `hint`. */
export function ChoiceRow({ icon, title, hint, options, value, onSelect }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value).label}
        chevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={title}
        options={options}
        value={value}
        footer={hint && <Text variant="secondary">{hint}</Text>}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
