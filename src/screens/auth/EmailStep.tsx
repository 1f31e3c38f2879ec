import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormText, useSchemaForm } from '@/components/forms';
import { Banner, Button, Text } from '@/components/ui';
import { useAccountActions } from '@/hooks/useAccount';
import { i18n } from '@/i18n';
import { getErrorText } from '@/i18n/errorText';
import type { CloudErrorCode } from '@/sync/cloud/server';
import { StepHeading } from './StepHeading';

const schema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, error: i18n.t('auth.email.invalid') })),
});

interface Props {
  email: string;
  isFixed: boolean;
  onSent(email: string): void;
}

export function EmailStep({ email: known, isFixed, onSent }: Props) {
  const { t } = useTranslation();
  const { sendCode } = useAccountActions();
  const { control, handleSubmit, setError, formState } = useSchemaForm(schema, { email: known });
  const [errorCode, setErrorCode] = useState<CloudErrorCode | null>(null);

  const isAccountMissing = errorCode === 'noAccount';

  const send = handleSubmit(async ({ email }) => {
    setErrorCode(null);
    const failure = await sendCode(email, !isFixed || isAccountMissing);
    if (failure === 'badEmail') setError('email', { message: getErrorText(failure) });
    else if (failure) setErrorCode(failure);
    else onSent(email);
  });

  return (
    <>
      {isFixed ? (
        !isAccountMissing && <Text>{t('auth.again.sendTo', { email: known })}</Text>
      ) : (
        <>
          <StepHeading title={t('auth.email.title')} body={t('auth.email.body')} />
          <FormText
            control={control}
            name="email"
            label={t('auth.email.label')}
            placeholder={t('auth.email.placeholder')}
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => formState.isSubmitting || send()}
          />
        </>
      )}
      {errorCode && <Banner tone="error" text={getErrorText(errorCode)} />}
      {isAccountMissing && <Text tone="secondary">{t('auth.again.newAccountBody')}</Text>}
      <Button
        label={t(isAccountMissing ? 'auth.again.newAccount' : 'auth.email.send')}
        loading={formState.isSubmitting}
        onPress={() => send()}
      />
      {/* A code may have come all the same: from an earlier try, or with only the reply lost. */}
      {errorCode && !isAccountMissing && (
        <Button
          label={t('auth.email.haveCode')}
          variant="text"
          onPress={() => handleSubmit(({ email }) => onSent(email))()}
        />
      )}
    </>
  );
}
