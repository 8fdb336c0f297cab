import enAccount from './en/account.json';
import enAccountData from './en/accountData.json';
import enAuth from './en/auth.json';
import enCommon from './en/common.json';
import enDeposit from './en/deposit.json';
import enDocuments from './en/documents.json';
import enErrors from './en/errors.json';
import enGoogle from './en/google.json';
import enIncome from './en/income.json';
import enInspections from './en/inspections.json';
import enLeases from './en/leases.json';
import enNotifications from './en/notifications.json';
import enOnboarding from './en/onboarding.json';
import enProperties from './en/properties.json';
import enRecords from './en/records.json';
import enRent from './en/rent.json';
import enRevision from './en/revision.json';
import enSync from './en/sync.json';
import enTenants from './en/tenants.json';
import frAccount from './fr/account.json';
import frAccountData from './fr/accountData.json';
import frAuth from './fr/auth.json';
import frCommon from './fr/common.json';
import frDeposit from './fr/deposit.json';
import frDocuments from './fr/documents.json';
import frErrors from './fr/errors.json';
import frGoogle from './fr/google.json';
import frIncome from './fr/income.json';
import frInspections from './fr/inspections.json';
import frLeases from './fr/leases.json';
import frNotifications from './fr/notifications.json';
import frOnboarding from './fr/onboarding.json';
import frProperties from './fr/properties.json';
import frRecords from './fr/records.json';
import frRent from './fr/rent.json';
import frRevision from './fr/revision.json';
import frSync from './fr/sync.json';
import frTenants from './fr/tenants.json';

export const resources = {
  en: {
    account: enAccount,
    accountData: enAccountData,
    auth: enAuth,
    common: enCommon,
    deposit: enDeposit,
    documents: enDocuments,
    errors: enErrors,
    google: enGoogle,
    income: enIncome,
    inspections: enInspections,
    leases: enLeases,
    notifications: enNotifications,
    onboarding: enOnboarding,
    properties: enProperties,
    records: enRecords,
    rent: enRent,
    revision: enRevision,
    sync: enSync,
    tenants: enTenants,
  },
  fr: {
    account: frAccount,
    accountData: frAccountData,
    auth: frAuth,
    common: frCommon,
    deposit: frDeposit,
    documents: frDocuments,
    errors: frErrors,
    google: frGoogle,
    income: frIncome,
    inspections: frInspections,
    leases: frLeases,
    notifications: frNotifications,
    onboarding: frOnboarding,
    properties: frProperties,
    records: frRecords,
    rent: frRent,
    revision: frRevision,
    sync: frSync,
    tenants: frTenants,
  },
};
