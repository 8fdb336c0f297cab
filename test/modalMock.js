import MockedModal from '@react-native/jest-preset/jest/mocks/Modal';
import { Platform } from 'react-native';

/** React Native's Modal mock, plus the `onDismiss` event that iOS sends once it is hidden. */
export default class Modal extends MockedModal {
  componentDidUpdate(previousProps) {
    const wasHidden = previousProps.visible && !this.props.visible;
    if (wasHidden && Platform.OS === 'ios') this.props.onDismiss?.();
  }
}
