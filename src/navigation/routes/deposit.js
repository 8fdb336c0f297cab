import { DepositReturnScreen } from '../../screens/deposit/DepositReturnScreen';

export const depositRoutes = { screens: { DepositReturn: DepositReturnScreen } };
