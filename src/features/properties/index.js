export { PropertyFields } from './PropertyFields';
export { getPropertyFormValues, propertySchema } from './propertySchema';
export { saveProperty } from './propertyThunks';
export { formatAddressLine, getPropertyIcon } from './propertyTypes';
