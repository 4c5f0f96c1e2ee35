import { onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import type { SendMail } from '../mail/smtp';
import type { AccountContext } from './accounts';
import type { SignInContext } from './context';
import { handleDeleteAccount } from './deleteAccount';
import { handleRequestCode, handleVerifyCode } from './signIn';

/** Deletion continues after the app stops waiting, and a large account takes minutes. */
const DELETION_TIMEOUT_SECONDS = 540;

interface AuthDependencies extends AccountContext, SignInContext {
  sendMail: SendMail;
  /** The secrets that `getCodeSecret` and `sendMail` read. */
  secrets: NonNullable<CallableOptions['secrets']>;
}

type AuthFunctions = Record<
  'requestCode' | 'verifyCode' | 'deleteAccount',
  CallableFunction<unknown, Promise<unknown>>
>;

export function createAuthFunctions({ secrets, ...context }: AuthDependencies): AuthFunctions {
  return {
    requestCode: onCall({ secrets }, request => handleRequestCode(context, request)),
    verifyCode: onCall({ secrets }, request => handleVerifyCode(context, request)),
    deleteAccount: onCall({ secrets, timeoutSeconds: DELETION_TIMEOUT_SECONDS }, request =>
      handleDeleteAccount(context, request),
    ),
  };
}
