export { PropertyFields } from './PropertyFields';
export { formatAddressLine, getPropertyIcon } from './propertyTypes';
