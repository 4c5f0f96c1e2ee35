import { MINUTE_MS, type Quota } from '../quotas';
import { computeKeyedHash, type SignInContext } from './context';

/** The caller limit is high because mobile carriers put many users behind one IPv4 address. */
const RATE_LIMITS = [
  { subject: 'email', maxRequestCount: 5, windowMs: 15 * MINUTE_MS },
  { subject: 'email', maxRequestCount: 20, windowMs: 24 * 60 * MINUTE_MS },
  { subject: 'caller', maxRequestCount: 60, windowMs: 60 * MINUTE_MS },
] as const;

/** The quotas of code requests for one e-mail address or one caller's address. */
export function listCodeQuotas(
  context: SignInContext,
  subject: (typeof RATE_LIMITS)[number]['subject'],
  subjectValue: string,
): Quota[] {
  return RATE_LIMITS.filter(limit => limit.subject === subject).map(limit => ({
    ...limit,
    counterId: computeKeyedHash(context, subject, String(limit.windowMs), subjectValue),
  }));
}
