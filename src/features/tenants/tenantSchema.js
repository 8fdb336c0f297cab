import { z } from 'zod';

import { buildRequiredText, optionalEmail, optionalPhone } from '../../domain/fields';

export const tenantSchema = z.object({
  firstName: buildRequiredText(),
  lastName: buildRequiredText(),
  email: optionalEmail,
  phone: optionalPhone,
});

export function getTenantFormValues(tenant) {
  return {
    firstName: tenant?.firstName ?? '',
    lastName: tenant?.lastName ?? '',
    email: tenant?.email ?? '',
    phone: tenant?.phone ?? '',
  };
}
