import PdfRendererView from 'react-native-pdf-renderer';

import { useColors } from '../theme/ThemeProvider';
import { getDocumentFile } from './files';

/** Shows the PDF at the relative `path`, with scrolling and pinch to zoom. */
export function PdfView({ path, onError }) {
  const { background } = useColors();
  return (
    <PdfRendererView
      source={getDocumentFile(path).uri}
      style={{ backgroundColor: background }}
      onError={() => onError(new Error(`The PDF at path "${path}" could not be rendered.`))}
    />
  );
}
