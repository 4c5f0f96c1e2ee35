import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

/** Accepts the code with spaces or hyphens between its digits, and outputs only the digits. */
export const signInCodeSchema = z
  .string()
  .overwrite(text => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

/** The values of `details.reason` in the errors of `requestCode` and `verifyCode`. */
export const signInRefusalSchema = z.enum([
  'invalidEmail',
  'rateLimited',
  'deliveryFailed',
  'wrongCode',
  'expiredCode',
  'tooManyAttempts',
]);

export type SignInRefusal = z.infer<typeof signInRefusalSchema>;
