import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { z } from 'zod';
import { codeBox } from '@/components/account/codeBox';
import { FormText, useSchemaForm } from '@/components/forms';
import { Banner, Button, Stack, Text } from '@/components/ui';
import { useAccountActions } from '@/hooks/useAccount';
import { useBusy } from '@/hooks/useBusy';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { i18n } from '@/i18n';
import { getErrorText } from '@/i18n/errorText';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import type { CloudErrorCode } from '@/sync/cloud/server';
import { StepHeading } from './StepHeading';

/** An operator may choose 6 to 10 digits. The code stays text, since it can start with a zero. */
const schema = z.object({
  code: z
    .string()
    .overwrite((typed) => typed.replace(/[\s-]/g, ''))
    .regex(/^\d{6,10}$/, i18n.t('auth.code.invalid')),
});

/** Hosted Supabase refuses a second mail within a minute. */
function Resend({ sentAt, onResend }: { sentAt: number; onResend(): Promise<void> }) {
  const { t } = useTranslation();
  const [isSending, resend] = useBusy(onResend);
  const seconds = Math.ceil((MINUTE_MS - Math.max(0, useNow(SECOND_MS) - sentAt)) / SECOND_MS);
  return seconds > 0 ? (
    <Text variant="small" tone="secondary" align="center">
      {t('auth.code.resendIn', { seconds })}
    </Text>
  ) : (
    <Button label={t('auth.code.resend')} variant="text" loading={isSending} onPress={resend} />
  );
}

interface Props {
  email: string;
  sentAt: number;
  onSignedIn?(): void;
  onOtherAddress?(): void;
}

export function CodeStep({ email, sentAt, onSignedIn, onOtherAddress }: Props) {
  const { t } = useTranslation();
  const { clock } = useStores();
  const { sendCode, signIn } = useAccountActions();
  const { control, handleSubmit, setError, reset, formState } = useSchemaForm(schema, { code: '' });
  const [sent, setSent] = useState({ at: sentAt, isAgain: false });
  const [errorCode, setErrorCode] = useState<CloudErrorCode | null>(null);

  // Both steps share a route, so Android's back button would otherwise close the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || !onOtherAddress) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onOtherAddress();
      return true;
    });
    return () => subscription.remove();
  }, [onOtherAddress]);

  const submit = handleSubmit(async ({ code }) => {
    setErrorCode(null);
    const failure = await signIn(email, code);
    if (failure === 'badSignInCode')
      setError('code', { message: getErrorText(failure) }, { shouldFocus: true });
    else if (failure) setErrorCode(failure);
    else onSignedIn?.();
  });

  async function resend() {
    const failure = await sendCode(email);
    setErrorCode(failure);
    if (failure) return;
    reset();
    setSent({ at: clock.now(), isAgain: true });
  }

  return (
    <>
      <StepHeading title={t('auth.code.title')} body={t('auth.code.body', { email })} />
      <FormText
        control={control}
        name="code"
        label={t('auth.code.label')}
        hint={sent.isAgain ? t('auth.code.resent') : undefined}
        {...codeBox}
        inputMode="numeric"
        // Android takes "one-time-code" to mean one that came by text message.
        autoComplete={Platform.OS === 'android' ? 'email-otp' : 'one-time-code'}
        enterKeyHint="done"
        onSubmitEditing={() => formState.isSubmitting || submit()}
      />
      {errorCode && <Banner tone="error" text={getErrorText(errorCode)} />}
      <Button label={t('auth.code.submit')} loading={formState.isSubmitting} onPress={() => submit()} />
      <Stack gap="xs">
        <Resend sentAt={sent.at} onResend={resend} />
        {onOtherAddress && (
          <Button label={t('auth.code.otherAddress')} variant="text" size="small" onPress={onOtherAddress} />
        )}
      </Stack>
    </>
  );
}
