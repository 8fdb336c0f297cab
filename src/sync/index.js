export { closeAccount, eraseAccountData, openAccount } from './account';
export {
  buildUploadOptions,
  describeFile,
  ensureFile,
  ensureLocalFile,
  getAccountFilePath,
  MIME_TYPES,
  removeLocalFiles,
  runFileWrite,
  saveImageFile,
  saveSignatureFile,
} from './files';
export { connectLiveUpdates } from './liveUpdates';
export {
  buildCreateOperation,
  buildDeleteOperation,
  buildUpdateOperation,
  buildUploadOperation,
  getChangedFields,
  getSendUrl,
  getVoidedDocumentIds,
  isRecovered,
  isUnapplied,
  removeRecord,
  upsertRecord,
} from './operations';
export {
  acknowledgeLostOperations,
  cancelGroup,
  discardOperation,
  enqueueOperations,
  omitRejectedOperation,
  releaseAllGroups,
  releaseGroup,
  retryOperation,
  retryRejectedOperations,
} from './queueThunks';
export {
  selectConfirmedRecord,
  selectLandlord,
  selectRecord,
  selectRecords,
  selectRecordsBy,
  selectRecordsById,
  selectSubscription,
} from './recordSelectors';
export { createSyncRuntime } from './runtime';
export {
  selectConflictCopyId,
  selectHasLostOperations,
  selectIsOnline,
  selectIsSessionExpired,
  selectLandlordId,
  selectLoadState,
  selectOperations,
  selectPendingItems,
  selectRecordRejection,
  selectRecordSyncState,
  selectResolvedId,
  selectSyncErrorCode,
  selectSyncVersion,
  selectToday,
  selectUploadProgress,
} from './statusSelectors';
export { writeOrThrow } from './StorageError';
export { getAccountKeyPrefix, parseStoredJson } from './storageKeys';
export { refreshToday, requestSync, synchronize } from './syncLoop';
export { networkChanged, syncErrorCleared, syncReducer } from './syncSlice';
