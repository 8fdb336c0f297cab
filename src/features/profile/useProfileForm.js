import { useDispatch } from 'react-redux';
import { z } from 'zod';

import {
  buildRequiredText,
  MAX_ADDRESS_LENGTH,
  MAX_COMMENT_LENGTH,
  requiredEmail,
} from '../../domain/fields';
import { useZodForm } from '../../hooks/useZodForm';
import { useEditedValues } from '../records/useEditedValues';
import { saveProfile } from './profileThunks';

const profileSchema = z.object({
  fullName: buildRequiredText(),
  address: buildRequiredText(MAX_ADDRESS_LENGTH),
  email: requiredEmail,
  signatureUrl: z.string().nullable(),
  paymentInstructions: z.string().trim().max(MAX_COMMENT_LENGTH, 'too_long'),
});

export function useProfileForm(landlord) {
  const dispatch = useDispatch();
  const { fullName, address, email, signatureUrl, paymentInstructions } = landlord;
  const form = useZodForm(profileSchema, {
    fullName,
    address,
    email,
    signatureUrl,
    paymentInstructions,
  });
  const getEditedValues = useEditedValues(landlord);
  return { form, saveValues: (values) => dispatch(saveProfile(getEditedValues(values))) };
}
