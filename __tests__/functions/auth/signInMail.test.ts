import { renderSignInMail } from '../../../functions/src/mail/signInMail';

test.each([
  ['en', '012345 is your Tideover sign-in code'],
  ['pt-BR', '012345 é o seu código de acesso ao Tideover'],
  ['hi', '012345 आपका Tideover साइन-इन कोड है'],
])('the %s mail has the code in every part', (language, expectedSubject) => {
  expect(renderSignInMail('012345', language)).toEqual({
    subject: expectedSubject,
    text: expect.stringContaining('\n012345\n'),
    html: expect.stringContaining('>012345<'),
  });
});

test.each(['fr', '"><script>', 'constructor'])('the language %p selects English', language => {
  expect(renderSignInMail('012345', language)).toEqual(renderSignInMail('012345', 'en'));
});
