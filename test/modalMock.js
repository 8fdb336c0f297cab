import MockedModal from '@react-native/jest-preset/jest/mocks/Modal';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

// Stands for a UIViewController: the app's root, or the nearest modal.
const PresenterContext = createContext({ isPresenting: false });

function usePresentation(visible) {
  const presenter = useContext(PresenterContext);
  useEffect(() => {
    if (!visible) return undefined;
    if (presenter.isPresenting) {
      throw new Error('iOS does not present a Modal while a sibling Modal is visible.');
    }
    Object.assign(presenter, { isPresenting: true });
    return () => void Object.assign(presenter, { isPresenting: false });
  }, [presenter, visible]);
}

/** React Native's Modal mock with two rules of iOS: one modal a presenter, and `onDismiss`. */
export default function Modal({ visible, onDismiss, children, ...modalProps }) {
  const [ownPresenter] = useState({ isPresenting: false });
  const wasVisible = useRef(visible);
  usePresentation(visible);

  useEffect(() => {
    if (wasVisible.current && !visible && Platform.OS === 'ios') onDismiss?.();
    wasVisible.current = visible;
  }, [onDismiss, visible]);

  return (
    <MockedModal visible={visible} {...modalProps}>
      <PresenterContext value={ownPresenter}>{children}</PresenterContext>
    </MockedModal>
  );
}
