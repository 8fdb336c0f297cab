import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, OptionSheet } from '../../../components';

/**
 * Chooses one of options, or creates a record in place with NewRecordSheet. Either way onSelect
 * receives the id. children is a function of openPicker that renders the trigger.
 */
export function RecordPicker({
  title,
  options,
  value,
  newRecordLabel,
  NewRecordSheet,
  onSelect,
  children,
}) {
  const [isChoosing, setIsChoosing] = useState(false);
  const [isCreating, setIsCreating] = useState(false);
  const isCreateRequested = useRef(false);

  function openPicker() {
    Keyboard.dismiss();
    if (options.length > 0) setIsChoosing(true);
    else setIsCreating(true);
  }

  function requestCreate() {
    isCreateRequested.current = true;
    setIsChoosing(false);
  }

  // iOS presents one modal at a time, so the form opens after the list has closed.
  function openRequestedForm() {
    setIsCreating(isCreateRequested.current);
    isCreateRequested.current = false;
  }

  function finishCreate(recordId) {
    setIsCreating(false);
    if (recordId) onSelect(recordId);
  }

  return (
    <>
      {children(openPicker)}
      <OptionSheet
        visible={isChoosing}
        title={title}
        options={options}
        value={value}
        footer={
          <Button label={newRecordLabel} icon="plus" variant="tint" onPress={requestCreate} />
        }
        onSelect={onSelect}
        onClose={() => setIsChoosing(false)}
        onClosed={openRequestedForm}
      />
      {isCreating && <NewRecordSheet onClosed={finishCreate} />}
    </>
  );
}
