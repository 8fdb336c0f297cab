import { z } from 'zod';

import {
  buildOptionalDecimal,
  buildOptionalText,
  buildRequiredText,
  formatDecimalInput,
  MAX_ADDRESS_LENGTH,
} from '../../domain/fields';
import { ENERGY_CLASSES, PROPERTY_TYPES } from './propertyTypes';

const MAX_SURFACE_M2 = 100_000;

export const propertySchema = z
  .object({
    label: buildRequiredText(),
    address: buildRequiredText(MAX_ADDRESS_LENGTH),
    type: z.enum(PROPERTY_TYPES),
    furnished: z.boolean(),
    surfaceM2: buildOptionalDecimal({ max: MAX_SURFACE_M2 }),
    energyClass: z.enum(ENERGY_CLASSES).nullable(),
    ownerName: buildOptionalText(),
    ownerAddress: buildOptionalText(MAX_ADDRESS_LENGTH),
  })
  .refine(({ ownerName, ownerAddress }) => ownerName !== null || ownerAddress === null, {
    path: ['ownerName'],
    message: 'properties:fields.ownerNameRequired',
  })
  .transform((values) => ({ ...values, furnished: values.furnished && values.type !== 'parking' }));

export function getPropertyFormValues(property, language) {
  return {
    label: property?.label ?? '',
    address: property?.address ?? '',
    type: property?.type ?? 'flat',
    furnished: property?.furnished ?? false,
    surfaceM2: formatDecimalInput(property?.surfaceM2, language),
    energyClass: property?.energyClass ?? null,
    ownerName: property?.ownerName ?? '',
    ownerAddress: property?.ownerAddress ?? '',
  };
}
