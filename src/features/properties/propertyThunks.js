import { createRecord, updateRecord } from '../records/recordThunks';

const PROPERTIES = { collection: 'properties', getTitle: (property) => property.label };

/** Creates a property, or updates `propertyId` with some or all fields. Resolves to the id. */
export const saveProperty = ({ propertyId, values }) =>
  propertyId
    ? updateRecord({ ...PROPERTIES, id: propertyId, values })
    : createRecord({ ...PROPERTIES, values });
