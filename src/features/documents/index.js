export { DocumentRow } from './DocumentRow';
export { sortDocuments } from './history';
export {
  buildIssueOperation,
  buildLocalDocument,
  issueRentDocument,
  selectSnapshotParties,
} from './issuing';
export { selectDocumentSendState, selectTenantsToFix } from './selectors';
export { sendDocument } from './sending';
export { SendStateChip } from './SendStateChip';
export { useDocumentGate } from './useDocumentGate';
export { useSendDocument } from './useSendDocument';
export { buildVoidChanges, voidDocument } from './voiding';
