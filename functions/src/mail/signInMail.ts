import { CODE_LIFETIME_MINUTES } from '../../../src/modules/auth/signInCode';
import type { MailContent } from './smtp';

const ENGLISH = {
  languageTag: 'en',
  formatSubject: (code: string) => `${code} is your Tideover sign-in code`,
  heading: 'Your sign-in code',
  instruction: 'Enter this code in the Tideover app:',
  expiry: `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don’t share it with anyone.`,
  footer: 'Didn’t ask for a code? You can ignore this e-mail. Nobody can sign in without it.',
};

type Translation = typeof ENGLISH;

const PORTUGUESE: Translation = {
  languageTag: 'pt-BR',
  formatSubject: code => `${code} é o seu código de acesso ao Tideover`,
  heading: 'Seu código de acesso',
  instruction: 'Digite este código no app Tideover:',
  expiry: `Ele só pode ser usado uma vez e expira em ${CODE_LIFETIME_MINUTES} minutos. Não o compartilhe com ninguém.`,
  footer: 'Não pediu um código? Pode ignorar este e-mail. Ninguém consegue entrar sem ele.',
};

const HINDI: Translation = {
  languageTag: 'hi',
  formatSubject: code => `${code} आपका Tideover साइन-इन कोड है`,
  heading: 'आपका साइन-इन कोड',
  instruction: 'यह कोड Tideover ऐप में डालें:',
  expiry: `यह सिर्फ़ एक बार काम करता है और ${CODE_LIFETIME_MINUTES} मिनट तक मान्य है। इसे किसी के साथ शेयर न करें।`,
  footer: 'आपने कोड नहीं माँगा था? इस ईमेल को अनदेखा कर दें। इसके बिना कोई साइन इन नहीं कर सकता।',
};

/** Mail clients support only tables and inline styles. No client-supplied text is interpolated. */
function renderHtml(code: string, translation: Translation): string {
  return `<!doctype html>
<html lang="${translation.languageTag}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${translation.heading}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f5f7fa;color:#1a1c2e;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px">
<tr><td style="padding:0 8px 16px;font-size:20px;font-weight:800;color:#5b21b6">Tideover</td></tr>
<tr><td style="padding:28px 24px;background:#ffffff;border-radius:20px">
<h1 style="margin:0 0 8px;font-size:22px;line-height:30px">${translation.heading}</h1>
<p style="margin:0 0 20px;font-size:16px;line-height:24px;color:#344054">${translation.instruction}</p>
<p style="margin:0 0 20px;padding:18px 0 18px 8px;background:#f1ebfd;border-radius:14px;text-align:center;font-size:34px;font-weight:800;letter-spacing:8px">${code}</p>
<p style="margin:0;font-size:14px;line-height:22px;color:#344054">${translation.expiry}</p>
</td></tr>
<tr><td style="padding:16px 8px 0;font-size:13px;line-height:20px;color:#5d6679">${translation.footer}</td></tr>
</table>
</body>
</html>`;
}

/** An unsupported `language` selects English. */
export function renderSignInMail(code: string, language: string): MailContent {
  const translation =
    [PORTUGUESE, HINDI].find(({ languageTag }) => languageTag === language) ?? ENGLISH;
  const { instruction, expiry, footer } = translation;
  return {
    subject: translation.formatSubject(code),
    text: [instruction, code, expiry, footer].join('\n\n'),
    html: renderHtml(code, translation),
  };
}
