import { mkdir, rm } from 'node:fs/promises';
import { z } from 'zod';
import { seedSmartTaxRates } from '../../functions/src/smartTax/seedSmartTaxRates';
import { emailSchema } from '../../src/modules/auth/email';
import type { ReceivedMail } from '../devApiClient';
import { DEMO_PROJECT_ID } from '../firebase/project';
import { expireFakeSubscription } from '../functions/fakeReceiptVerifier';
import { LOOPBACK_HOST } from '../ports';
import { createAdminContext, setEmulatorVariables } from './adminContext';
import { prepareDemoAccount } from './demoAccounts';
import { startDevApiServer } from './devApiServer';
import { startEmulators } from './emulators';
import { startInbox } from './inbox';
import { checkEmulatorPrerequisites, checkPortsAreFree } from './prerequisites';
import type { Stack } from './stack';

const accountRequestSchema = z.object({ email: emailSchema });
const mailRequestSchema = accountRequestSchema.partial();
const demoRequestSchema = mailRequestSchema.extend({ profile: z.enum(['free', 'premium']) });

/** Throws a one-line error when `stack` cannot start; otherwise empties its working directory. */
export async function prepareStack(stack: Stack): Promise<void> {
  checkEmulatorPrerequisites();
  await checkPortsAreFree(stack.ports);
  await rm(stack.workingDirectory, { recursive: true, force: true });
  await mkdir(stack.workingDirectory, { recursive: true });
}

/**
 * The emulator reports readiness even when the functions failed to load. A request also starts the
 * function's worker, which takes several seconds of the app's timeout.
 */
async function warmUpFunction(stack: Stack, name: string): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${stack.ports.functions}`;
  const response = await fetch(`${origin}/${DEMO_PROJECT_ID}/us-central1/${name}`, {
    method: 'OPTIONS',
  });
  if (!response.ok) throw new Error(`Function ${name} did not load: see ${stack.emulatorLogPath}`);
}

/** Starts the emulators, the SMTP server and the dev API. */
export async function startBackend(stack: Stack, dataDirectory?: string): Promise<void> {
  const mails: ReceivedMail[] = [];
  await startInbox(stack.ports.smtp, mail => mails.push(mail));
  await startEmulators(stack, dataDirectory);

  setEmulatorVariables(stack.ports);
  const context = createAdminContext();
  await Promise.all([
    seedSmartTaxRates(context.firestore),
    warmUpFunction(stack, 'requestCode'),
    warmUpFunction(stack, 'verifyCode'),
  ]);

  await startDevApiServer(stack.ports, {
    async getLatestMail(request) {
      const { email } = mailRequestSchema.parse(request);
      return mails.findLast(mail => email === undefined || mail.to === email);
    },
    async prepareDemoAccount(request) {
      const { profile, email = `${profile}@tideover.test` } = demoRequestSchema.parse(request);
      return prepareDemoAccount(context, profile, email);
    },
    async expireSubscription(request) {
      const { uid } = await context.auth.getUserByEmail(accountRequestSchema.parse(request).email);
      await expireFakeSubscription(context.firestore, uid);
    },
  });
}
