import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { emailSchema } from '../../modules/auth/email';
import { CODE_LENGTH } from '../../modules/auth/signInCode';
import { AuthError, type AuthErrorReason } from '../../platform/interfaces/auth';
import { useServices } from '../app/useServices';

const RESEND_DELAY_MS = 30_000;

type SignInRequest = 'requestCode' | 'verifyCode';

export interface SentCode {
  email: string;
  /** Epoch milliseconds. */
  resendAt: number;
}

export interface SignIn {
  /** Null while the user is on the address step. */
  sentCode: SentCode | null;
  pendingRequest: SignInRequest | null;
  errorReason: AuthErrorReason | 'incompleteCode' | null;
  requestCode(emailText: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  clearError(): void;
  returnToEmail(): void;
}

export function useSignIn(): SignIn {
  const { auth, clock } = useServices();
  const { i18n } = useTranslation();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [pendingRequest, setPendingRequest] = useState<SignInRequest | null>(null);
  const [errorReason, setErrorReason] = useState<SignIn['errorReason']>(null);

  async function runRequest(name: SignInRequest, request: () => Promise<void>): Promise<void> {
    if (pendingRequest) return;
    setErrorReason(null);
    setPendingRequest(name);
    try {
      await request();
    } catch (error) {
      setErrorReason(error instanceof AuthError ? error.reason : 'unavailable');
    } finally {
      setPendingRequest(null);
    }
  }

  return {
    sentCode,
    pendingRequest,
    errorReason,
    async requestCode(emailText) {
      const email = emailSchema.safeParse(emailText).data;
      if (!email) return setErrorReason('invalidEmail');
      await runRequest('requestCode', async () => {
        await auth.requestCode(email, i18n.language);
        setSentCode({ email, resendAt: clock.getNow().getTime() + RESEND_DELAY_MS });
      });
    },
    async verifyCode(email, code) {
      if (code.length < CODE_LENGTH) return setErrorReason('incompleteCode');
      await runRequest('verifyCode', () => auth.verifyCode(email, code));
    },
    clearError: () => setErrorReason(null),
    returnToEmail() {
      setErrorReason(null);
      setSentCode(null);
    },
  };
}
