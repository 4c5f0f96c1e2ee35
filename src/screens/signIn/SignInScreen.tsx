import { useState, type ReactElement } from 'react';
import { useSignIn } from '../../hooks/signIn/useSignIn';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const [emailText, setEmailText] = useState('');
  return signIn.sentCode ? (
    // A new code remounts the step, which clears the digits of the old one.
    <CodeStep key={signIn.sentCode.resendAt} signIn={signIn} sentCode={signIn.sentCode} />
  ) : (
    <EmailStep signIn={signIn} emailText={emailText} onChangeEmailText={setEmailText} />
  );
}
