import { IncomeScreen } from '../../screens/income/IncomeScreen';

export const incomeRoutes = { screens: { Income: IncomeScreen } };
