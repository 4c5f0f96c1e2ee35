import { createTransport } from 'nodemailer';

/** Short enough that a stalled server is reported before the app's 15-second timeout. */
const SMTP_TIMEOUT_MS = 8_000;

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export type SendMail = (to: string, content: MailContent) => Promise<void>;

export interface SmtpSettings {
  from: string;
  host: string;
  /** Port 465 uses implicit TLS; any other uses STARTTLS. */
  port: number;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
}

export function createSmtpSender(getSettings: () => SmtpSettings): SendMail {
  return async (to, content) => {
    const { from, ...connection } = getSettings();
    const transport = createTransport({
      ...connection,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({
      ...content,
      from,
      to,
      headers: { 'Auto-Submitted': 'auto-generated' },
    });
  };
}
