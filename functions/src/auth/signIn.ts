import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { emailSchema } from '../../../src/modules/auth/email';
import { signInCodeSchema } from '../../../src/modules/auth/signInCode';
import { renderSignInMail } from '../mail/signInMail';
import type { SendMail } from '../mail/smtp';
import { consumeQuota } from '../quotas';
import { ensureAccount, type AccountContext } from './accounts';
import { getCallerAddress } from './callerAddress';
import type { SignInContext } from './context';
import { listCodeQuotas } from './rateLimits';
import { createRefusalError } from './refusal';
import { issueCode, redeemCode } from './signInCodes';

/** A malformed code is a wrong code, but it does not use an attempt. */
const requestSchema = z.object({
  email: emailSchema,
  language: z.string().catch('en'),
  code: signInCodeSchema.nullable().catch(null),
});

/** An SMTP error's message is not logged, because a server's reply can quote the mail. */
const smtpErrorSchema = z.object({ code: z.string(), responseCode: z.number().optional() });

function parseRequest(request: CallableRequest<unknown>): z.infer<typeof requestSchema> {
  const result = requestSchema.safeParse(request.data);
  if (!result.success) throw createRefusalError('invalidEmail');
  return result.data;
}

/** It never looks up the account, so neither its result nor its timing shows whether one exists. */
export async function handleRequestCode(
  context: SignInContext & { sendMail: SendMail },
  request: CallableRequest<unknown>,
): Promise<void> {
  const { email, language } = parseRequest(request);
  const caller = getCallerAddress(request.rawRequest.headers);
  const quotas = [
    ...listCodeQuotas(context, 'email', email),
    ...listCodeQuotas(context, 'caller', caller),
  ];
  const isAllowed = await consumeQuota(context.firestore, quotas, context.getNow());
  if (!isAllowed) throw createRefusalError('rateLimited');

  const code = await issueCode(context, email);
  try {
    await context.sendMail(email, renderSignInMail(code, language));
  } catch (error) {
    logger.error('Sign-in mail delivery failed', { smtp: smtpErrorSchema.safeParse(error).data });
    throw createRefusalError('deliveryFailed');
  }
}

export async function handleVerifyCode(
  context: SignInContext & AccountContext,
  request: CallableRequest<unknown>,
): Promise<{ token: string }> {
  const { email, code } = parseRequest(request);
  const redemption = code === null ? 'wrongCode' : await redeemCode(context, email, code);
  if (redemption !== 'accepted') throw createRefusalError(redemption);

  const uid = await ensureAccount(context, email);
  return { token: await context.auth.createCustomToken(uid) };
}
