import { InspectionEditorScreen } from '../../screens/inspections/InspectionEditorScreen';
import { InspectionMetersScreen } from '../../screens/inspections/InspectionMetersScreen';
import { InspectionPhotoScreen } from '../../screens/inspections/InspectionPhotoScreen';
import { InspectionRoomScreen } from '../../screens/inspections/InspectionRoomScreen';
import { InspectionSignatureScreen } from '../../screens/inspections/InspectionSignatureScreen';
import { InspectionsScreen } from '../../screens/inspections/InspectionsScreen';
import { InspectionSummaryScreen } from '../../screens/inspections/InspectionSummaryScreen';
import { NewInspectionScreen } from '../../screens/inspections/NewInspectionScreen';

export const inspectionsRoutes = {
  tab: InspectionsScreen,
  screens: {
    NewInspection: NewInspectionScreen,
    InspectionEditor: InspectionEditorScreen,
    InspectionMeters: InspectionMetersScreen,
    InspectionRoom: InspectionRoomScreen,
    InspectionSummary: InspectionSummaryScreen,
    // A stroke to the right, or a swipe between photos, must not trigger the back gesture.
    InspectionSignature: {
      component: InspectionSignatureScreen,
      options: { gestureEnabled: false },
    },
    InspectionPhoto: {
      component: InspectionPhotoScreen,
      options: { animation: 'fade', gestureEnabled: false },
    },
  },
};
