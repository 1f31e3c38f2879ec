import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

interface Props {
  /** The only address on offer, where this phone already holds an account's teams. */
  fixedEmail?: string;
  onSignedIn?(): void;
}

export function SignInSteps({ fixedEmail, onSignedIn }: Props) {
  const [{ email, isSent }, setStep] = useState({ email: fixedEmail ?? '', isSent: false });
  return isSent ? (
    <CodeStep
      email={email}
      onSignedIn={onSignedIn}
      onOtherAddress={fixedEmail ? undefined : () => setStep({ email, isSent: false })}
    />
  ) : (
    <EmailStep
      email={email}
      isFixed={!!fixedEmail}
      onSent={(sentTo) => setStep({ email: sentTo, isSent: true })}
    />
  );
}
