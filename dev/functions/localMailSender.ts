import { createSmtpSender, type SendMail } from '../../functions/src/mail/smtp';
import { LOOPBACK_HOST } from '../ports';

export function createLocalMailSender(port: number): SendMail {
  return createSmtpSender(() => ({
    from: 'Tideover <hello@tideover.test>',
    host: LOOPBACK_HOST,
    port,
    requireTLS: false,
  }));
}
