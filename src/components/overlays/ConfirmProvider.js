import { createContext, useCallback, useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { Button } from '../Button';
import { Text } from '../Text';
import { ThemedModal } from './ThemedModal';

const ConfirmContext = createContext(null);

/**
 * Returns confirm({title, message, content, confirmLabel, cancelLabel, destructive}), which resolves
 * to a boolean after the dialog has closed. `content` is an element shown under the message.
 * A null cancelLabel leaves only the confirm button.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}

function ConfirmDialog({
  title,
  message,
  content,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswered,
}) {
  const { t } = useTranslation();
  const [answer, setAnswer] = useState(null);
  const recordAnswer = (isConfirmed) => setAnswer((firstAnswer) => firstAnswer ?? isConfirmed);
  return (
    <ThemedModal
      visible={answer === null}
      label={title}
      animationIn="fadeIn"
      animationOut="fadeOut"
      onClose={() => recordAnswer(false)}
      onClosed={() => onAnswered(answer)}
      className="items-center justify-center px-4 py-16"
    >
      <View className="w-full max-w-[342px] shrink gap-2 rounded-sheet bg-surface p-5">
        <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {Boolean(message) && <Text color="muted">{message}</Text>}
          {content}
        </ScrollView>
        <View className="mt-3 gap-2">
          <Button
            label={confirmLabel ?? t('actions.confirm')}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => recordAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button
              label={cancelLabel ?? t('actions.cancel')}
              variant="secondary"
              onPress={() => recordAnswer(false)}
            />
          )}
        </View>
      </View>
    </ThemedModal>
  );
}

let nextRequestId = 0;

export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const isDialogOpen = useRef(false);

  const confirm = useCallback((options) => {
    // A double tap asks twice, and iOS would not present a dialog that replaces an open one.
    if (isDialogOpen.current) return Promise.resolve(false);
    isDialogOpen.current = true;
    Keyboard.dismiss();
    const id = nextRequestId++;
    return new Promise((resolve) => setRequest({ id, options, resolve }));
  }, []);

  function resolveRequest(isConfirmed) {
    isDialogOpen.current = false;
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <ConfirmDialog key={request.id} {...request.options} onAnswered={resolveRequest} />
      )}
    </ConfirmContext>
  );
}
