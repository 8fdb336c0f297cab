import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfView } from './PdfView';

const getNativeView = () => screen.UNSAFE_getByType('RNPdfRendererView');

test('gives the native view the absolute URI of path', () => {
  render(<PdfView path="account/a.pdf" onError={jest.fn()} />);

  expect(getNativeView().props.params.source).toBe('file:///mock/document/account/a.pdf');
});

test('reports a native failure as an Error', () => {
  const onError = jest.fn();
  render(<PdfView path="account/a.pdf" onError={onError} />);

  fireEvent(getNativeView(), 'error', { nativeEvent: {} });

  expect(onError).toHaveBeenCalledWith(
    new Error('The PDF at path "account/a.pdf" could not be rendered.'),
  );
});
