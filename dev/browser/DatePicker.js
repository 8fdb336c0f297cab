import { Modal, View } from 'react-native';

const FORM_STYLE = {
  display: 'grid',
  gap: 12,
  padding: 20,
  background: 'Canvas',
  borderRadius: 16,
};
const CONTROL_STYLE = { height: 44, padding: '0 12px', font: '16px system-ui' };

/** The DatePicker adapter, on the browser's own date or time input. */
export function DatePicker({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  function handleSubmit(event) {
    event.preventDefault();
    onConfirm(event.currentTarget.elements.pickedValue.value);
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={{ flex: 1, justifyContent: 'center', padding: 32, backgroundColor: '#0007' }}>
        <form aria-label="System picker" style={FORM_STYLE} onSubmit={handleSubmit}>
          <input
            aria-label="Picked value"
            name="pickedValue"
            type={mode}
            required
            defaultValue={value ?? ''}
            min={minimumDate}
            max={maximumDate}
            style={CONTROL_STYLE}
          />
          <button type="submit" style={CONTROL_STYLE}>
            OK
          </button>
          <button type="button" style={CONTROL_STYLE} onClick={onCancel}>
            Cancel
          </button>
        </form>
      </View>
    </Modal>
  );
}
