import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type { SecretParam } from 'firebase-functions/params';
import {
  type CallableFunction,
  type HttpsFunction,
  onCall,
  onRequest,
} from 'firebase-functions/v2/https';
import { onMessagePublished } from 'firebase-functions/v2/pubsub';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/v2/scheduler';
import { applyNotification } from './applyNotification';
import { InvalidReceiptError, type ReceiptVerifiers, type StoreName } from './receiptVerifier';
import { redeemReceipt } from './redeemReceipt';
import { refreshExpiredEntitlements } from './refreshExpiredEntitlements';

const GOOGLE_PLAY_TOPIC = 'play-billing';

interface BillingDependencies {
  firestore: Firestore;
  /** Called during a request, because secrets cannot be read while the functions load. */
  getVerifiers(): ReceiptVerifiers;
  secrets: SecretParam[];
}

interface BillingFunctions {
  verifyReceipt: CallableFunction<unknown, Promise<{ isActive: boolean }>>;
  handleAppStoreNotification: HttpsFunction;
  handleGooglePlayNotification: ReturnType<typeof onMessagePublished>;
  expireEntitlements: ScheduleFunction;
}

export function createBillingFunctions(dependencies: BillingDependencies): BillingFunctions {
  const { firestore, getVerifiers, secrets } = dependencies;

  /** Resolves to whether `body` was valid. Any other failure rejects, so that the store retries. */
  async function handleNotification(store: StoreName, body: unknown): Promise<boolean> {
    try {
      await applyNotification(firestore, getVerifiers()[store], body);
      return true;
    } catch (error) {
      if (!(error instanceof InvalidReceiptError)) throw error;
      logger.warn(error.message);
      return false;
    }
  }

  return {
    verifyReceipt: onCall({ secrets }, request =>
      redeemReceipt(firestore, getVerifiers(), request),
    ),

    handleAppStoreNotification: onRequest({ secrets }, async (request, response) => {
      const isValid = await handleNotification('appStore', request.body);
      response.sendStatus(isValid ? 200 : 400);
    }),

    handleGooglePlayNotification: onMessagePublished(
      { topic: GOOGLE_PLAY_TOPIC, retry: true, secrets },
      event => handleNotification('googlePlay', event.data.message.json),
    ),

    expireEntitlements: onSchedule(
      { schedule: 'every 15 minutes', timeoutSeconds: 540, secrets },
      () => refreshExpiredEntitlements(firestore, getVerifiers()),
    ),
  };
}
