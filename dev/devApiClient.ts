import { LOOPBACK_HOST, type Ports } from './ports';

export type DemoProfile = 'free' | 'premium';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The sign-in code in the subject. */
  code: string | null;
  /** Epoch milliseconds. */
  receivedAt: number;
}

/** The arguments of `AuthService.verifyCode`. */
export interface DemoCredentials {
  email: string;
  code: string;
}

/** The operations of the development server. Each is a POST to `/<name>` with a JSON body. */
export interface DevApi {
  /** The latest mail to `email`, or to anyone when it is omitted. */
  getLatestMail(request?: { email?: string }): Promise<ReceivedMail | null>;
  /**
   * Issues a sign-in code for a demo account, which is seeded on first use. A test passes its own
   * `email` to get a private copy of the profile.
   */
  prepareDemoAccount(request: { profile: DemoProfile; email?: string }): Promise<DemoCredentials>;
  /** Ends the account's subscription, as a store's expiry notification would. */
  expireSubscription(request: { email: string }): Promise<void>;
}

export function createDevApiClient(ports: Ports, host: string = LOOPBACK_HOST): DevApi {
  async function callOperation<Result>(name: keyof DevApi, request: object = {}): Promise<Result> {
    const response = await fetch(`http://${host}:${ports.devApi}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    });
    if (!response.ok) {
      throw new Error(`${name} failed: status=${response.status} ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }

  return {
    getLatestMail: request => callOperation('getLatestMail', request),
    prepareDemoAccount: request => callOperation('prepareDemoAccount', request),
    expireSubscription: request => callOperation('expireSubscription', request),
  };
}
