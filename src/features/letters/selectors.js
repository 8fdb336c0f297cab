import { selectRecordsBy } from '../../sync';
import { sortDocuments } from '../documents';

/** Selects the lease's documents of kind, newest first, void ones included. */
export function selectLetters(state, leaseId, kind) {
  const documents = selectRecordsBy(state, 'documents', 'leaseId', leaseId);
  return sortDocuments(documents.filter((document) => document.kind === kind));
}

/** Selects the lease's newest document of kind that is not void. */
export function selectLatestLetter(state, leaseId, kind) {
  return selectLetters(state, leaseId, kind).find((letter) => !letter.voidedAt);
}
