import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { DocumentViewerScreen } from '../../screens/documents/DocumentViewerScreen';

export const documentsRoutes = {
  tab: DocumentsScreen,
  screens: { DocumentViewer: DocumentViewerScreen },
};
