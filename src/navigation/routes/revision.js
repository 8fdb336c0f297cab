import { RentRevisionScreen } from '../../screens/revision/RentRevisionScreen';

export const revisionRoutes = { screens: { RentRevision: RentRevisionScreen } };
