import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { InvalidReceiptError, StoreUnavailableError } from './receiptVerifier';

/**
 * App Review and TestFlight buy in Sandbox. The library's other environments, Xcode and
 * LocalTesting, skip signature checks and must never be added.
 */
const ACCEPTED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

export interface SignatureOptions {
  bundleId: string;
  appAppleId: number;
  /** DER-encoded. */
  rootCertificates: Buffer[];
  /** Whether to check certificate revocation over OCSP. */
  enableOnlineChecks: boolean;
}

/** Runs `decode` with each accepted environment's verifier and returns the first result. */
type DecodeSignedData = <T>(decode: (verifier: SignedDataVerifier) => Promise<T>) => Promise<T>;

export function createSignedDataDecoder(options: SignatureOptions): DecodeSignedData {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  const verifiers = ACCEPTED_ENVIRONMENTS.map(
    environment =>
      new SignedDataVerifier(
        rootCertificates,
        enableOnlineChecks,
        environment,
        bundleId,
        appAppleId,
      ),
  );

  return async decode => {
    const statuses: string[] = [];
    for (const verifier of verifiers) {
      try {
        return await decode(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new StoreUnavailableError('App Store OCSP request failed');
        }
        statuses.push(VerificationStatus[error.status]);
      }
    }
    throw new InvalidReceiptError(`App Store signed data is invalid: statuses=${statuses.join()}`);
  };
}
