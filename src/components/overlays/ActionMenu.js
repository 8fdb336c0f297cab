import { useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';

import { DividedList } from '../Card';
import { Row } from '../Row';
import { BottomSheet } from './BottomSheet';

/** The chosen action runs after the sheet has closed, so it can navigate or open a dialog. */
export function ActionMenu({ visible, title, actions, onClose }) {
  const chosenAction = useRef(null);

  // iOS would reopen the keyboard as the menu closes, over whatever the action shows.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  function runChosenAction() {
    const action = chosenAction.current;
    chosenAction.current = null;
    action?.onPress();
  }

  return (
    <BottomSheet visible={visible} title={title} onClose={onClose} onClosed={runChosenAction}>
      <View>
        <DividedList>
          {actions.filter(Boolean).map((action) => (
            <Row
              key={action.label}
              icon={action.icon}
              title={action.label}
              subtitle={action.description}
              destructive={action.destructive}
              disabled={action.disabled}
              onPress={() => {
                chosenAction.current = action;
                onClose();
              }}
            />
          ))}
        </DividedList>
      </View>
    </BottomSheet>
  );
}
