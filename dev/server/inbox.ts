import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { CODE_LENGTH } from '../../src/modules/auth/signInCode';
import type { ReceivedMail } from '../devApiClient';
import { LOOPBACK_HOST } from '../ports';

const CODE_PATTERN = new RegExp(`\\d{${CODE_LENGTH}}`);

/** Starts an SMTP server that relays nothing and calls `onMail` once for each recipient. */
export async function startInbox(
  port: number,
  onMail: (mail: ReceivedMail) => void,
): Promise<void> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const code = CODE_PATTERN.exec(subject)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          onMail({ to: address, subject, text, html: html || '', code, receivedAt: Date.now() });
        }
        callback();
      }, callback);
    },
  });
  server.on('error', error => console.error(`SMTP connection failed: ${error.message}`));
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
}
