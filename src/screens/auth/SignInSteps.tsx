import { useState } from 'react';
import { useAccountActions } from '@/hooks/useAccount';
import { useStores } from '@/hooks/useStores';
import { HOUR_MS } from '@/lib/time';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Supabase's default expiry for an e-mailed code. */
const CODE_LIFETIME_MS = HOUR_MS;

interface Step {
  email: string;
  /** Null until a code has been sent. */
  sentAt: number | null;
}

interface Props {
  /** The only address on offer, where this phone already holds an account's teams. */
  fixedEmail?: string;
  onSignedIn?(): void;
}

export function SignInSteps({ fixedEmail, onSignedIn }: Props) {
  const { account, clock } = useStores();
  const { discardPendingCode } = useAccountActions();
  // The system may close the app while the user reads the e-mail, so the code step resumes from storage.
  const [{ email, sentAt }, setStep] = useState<Step>(() => {
    const { pendingCode } = account.getState();
    const isForAddress = pendingCode && (!fixedEmail || pendingCode.email === fixedEmail);
    const canResume = isForAddress && clock.now() - pendingCode.sentAt < CODE_LIFETIME_MS;
    return canResume ? pendingCode : { email: fixedEmail ?? '', sentAt: null };
  });

  function returnToEmailStep() {
    void discardPendingCode();
    setStep({ email, sentAt: null });
  }

  return sentAt === null ? (
    <EmailStep
      email={email}
      isFixed={!!fixedEmail}
      onSent={(sentTo) => setStep({ email: sentTo, sentAt: clock.now() })}
    />
  ) : (
    <CodeStep
      email={email}
      sentAt={sentAt}
      onSignedIn={onSignedIn}
      onOtherAddress={fixedEmail ? undefined : returnToEmailStep}
    />
  );
}
