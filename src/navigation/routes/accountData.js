import { DeleteAccountScreen } from '../../screens/accountData/DeleteAccountScreen';
import { ExportScreen } from '../../screens/accountData/ExportScreen';

export const accountDataRoutes = {
  screens: { Export: ExportScreen, DeleteAccount: DeleteAccountScreen },
};
