import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import * as logger from 'firebase-functions/logger';
import { SMTPServer } from 'smtp-server';
import { createLocalMailSender } from '../../../dev/functions/localMailSender';
import { LOOPBACK_HOST } from '../../../dev/ports';
import { createSmtpSender } from '../../../functions/src/mail/smtp';
import { createEmail } from '../../support/emulator/admin';
import { getOutcome, setUpAuthFunctions } from './authFunctions';

jest.mock('firebase-functions/logger');

let smtpServer;

afterEach(async () => {
  jest.clearAllMocks();
  await new Promise(resolve => smtpServer.close(resolve));
});

/** Starts a server without TLS and returns its port. */
async function startSmtpServer(handlers) {
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    ...handlers,
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  return listener.address().port;
}

function requestCodeThrough(sendMail) {
  return getOutcome(setUpAuthFunctions({ sendMail }).requestCode({ email: createEmail() }));
}

test.each(['onConnect', 'onMailFrom', 'onRcptTo'])(
  'a refusal in %s is reported as deliveryFailed',
  async stage => {
    const port = await startSmtpServer({ [stage]: (...args) => args.at(-1)(new Error('Refused')) });
    expect(await requestCodeThrough(createLocalMailSender(port))).toBe('deliveryFailed');
  },
);

test('with requireTLS, a server without TLS receives no mail', async () => {
  const onData = jest.fn();
  const port = await startSmtpServer({ onData });
  const settings = { from: 'hello@tideover.test', host: LOOPBACK_HOST, port, requireTLS: true };
  expect(await requestCodeThrough(createSmtpSender(() => settings))).toBe('deliveryFailed');
  expect(onData).not.toHaveBeenCalled();
});

test('a refusal that quotes the code is logged without it', async () => {
  const port = await startSmtpServer({
    async onData(stream, _session, callback) {
      callback(new Error(`Spam: ${/^Subject: .*/m.exec(await text(stream))}`));
    },
  });
  await requestCodeThrough(createLocalMailSender(port));
  expect(logger.error.mock.calls).toEqual([
    ['Sign-in mail delivery failed', { smtp: { code: 'EMESSAGE', responseCode: 450 } }],
  ]);
});
