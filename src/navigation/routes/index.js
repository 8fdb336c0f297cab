import { accountRoutes } from './account';
import { accountDataRoutes } from './accountData';
import { depositRoutes } from './deposit';
import { documentsRoutes } from './documents';
import { incomeRoutes } from './income';
import { inspectionsRoutes } from './inspections';
import { leasesRoutes } from './leases';
import { notificationsRoutes } from './notifications';
import { onboardingRoutes } from './onboarding';
import { propertiesRoutes } from './properties';
import { rentRoutes } from './rent';
import { revisionRoutes } from './revision';
import { syncRoutes } from './sync';
import { tenantsRoutes } from './tenants';

export const tabs = {
  Home: rentRoutes.tab,
  Properties: propertiesRoutes.tab,
  Tenants: tenantsRoutes.tab,
  Inspections: inspectionsRoutes.tab,
  Documents: documentsRoutes.tab,
};

export const signedInScreens = {
  ...accountRoutes.screens,
  ...accountDataRoutes.screens,
  ...depositRoutes.screens,
  ...documentsRoutes.screens,
  ...incomeRoutes.screens,
  ...inspectionsRoutes.screens,
  ...leasesRoutes.screens,
  ...notificationsRoutes.screens,
  ...onboardingRoutes.screens,
  ...propertiesRoutes.screens,
  ...rentRoutes.screens,
  ...revisionRoutes.screens,
  ...syncRoutes.screens,
  ...tenantsRoutes.screens,
};
