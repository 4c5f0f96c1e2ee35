import { useState, type ReactElement } from 'react';
import { useBackButton } from '../../hooks/app/useBackButton';
import { useSignIn } from '../../hooks/signIn/useSignIn';
import { LegalDocument } from '../legal/LegalDocument';
import type { LegalDocumentId } from '../legal/legalDocuments';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen(): ReactElement {
  const signIn = useSignIn();
  const [emailText, setEmailText] = useState('');
  const [legalDocument, setLegalDocument] = useState<LegalDocumentId | null>(null);
  const closeDocument = (): void => setLegalDocument(null);
  useBackButton(legalDocument ? closeDocument : undefined);

  if (legalDocument) return <LegalDocument document={legalDocument} onBack={closeDocument} />;
  return signIn.sentCode ? (
    // A new code remounts the step, which clears the digits of the old one.
    <CodeStep key={signIn.sentCode.resendAt} signIn={signIn} sentCode={signIn.sentCode} />
  ) : (
    <EmailStep
      signIn={signIn}
      emailText={emailText}
      onChangeEmailText={setEmailText}
      onOpenDocument={setLegalDocument}
    />
  );
}
