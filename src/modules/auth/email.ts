import { z } from 'zod';

/** The maximum length of an SMTP path (RFC 5321), without its angle brackets. */
const MAX_EMAIL_LENGTH = 254;

/** Zero-width and text-direction characters, which pasted addresses often contain. */
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Accepts exactly one address and outputs the normalized form that identifies an account. */
export const emailSchema = z
  .string()
  .overwrite(text => text.normalize('NFKC').replace(FORMAT_CHARACTERS, '').trim().toLowerCase())
  .pipe(z.string().max(MAX_EMAIL_LENGTH))
  .pipe(z.email());
