import {
  buildUpdateOperation,
  buildUploadOperation,
  enqueueOperations,
  getChangedFields,
  selectLandlord,
} from '../../sync';

/** Updates the landlord with some or all fields. A new signature is uploaded first. */
export const saveProfile = (values) =>
  enqueueOperations((state) => {
    const landlord = selectLandlord(state);
    const changedFields = getChangedFields(landlord, values);
    if (Object.keys(changedFields).length === 0) return null;

    const uploads = changedFields.signatureUrl
      ? [buildUploadOperation(changedFields.signatureUrl)]
      : [];
    return {
      subject: {
        collection: 'landlords',
        id: landlord.id,
        title: values.fullName ?? landlord.fullName,
      },
      operations: [...uploads, buildUpdateOperation('landlords', landlord.id, changedFields)],
    };
  });
