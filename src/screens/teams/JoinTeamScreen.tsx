import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { codeBox } from '@/components/account/codeBox';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { FormText, useSchemaForm } from '@/components/forms';
import { Banner, Card, FormScreen, IconDisc, Row, Text } from '@/components/ui';
import { useAccount, useAccountActions } from '@/hooks/useAccount';
import { getErrorText } from '@/i18n/errorText';
import { joinSchema } from './schemas';

export function JoinTeamScreen() {
  const { t } = useTranslation();
  const { joinTeam } = useAccountActions();
  const [knownName] = useState(useAccount().displayName);
  const { control, handleSubmit, setError, setFocus, formState } = useSchemaForm(joinSchema, {
    code: '',
    displayName: knownName,
  });
  const problem = formState.errors.root?.message;

  const join = handleSubmit(async ({ code, displayName }) => {
    const errorCode = await joinTeam(code, displayName);
    if (errorCode)
      setError(errorCode === 'wrongCode' ? 'code' : 'root', { message: getErrorText(errorCode) });
  });
  const joinOnEnter = {
    enterKeyHint: 'go',
    onSubmitEditing: () => formState.isSubmitting || join(),
  } as const;
  const nameOnEnter = { enterKeyHint: 'next', onSubmitEditing: () => setFocus('displayName') } as const;

  return (
    <FormScreen
      title={t('teams.join')}
      saveLabel={t('teams.joining.save')}
      saveDisabled={formState.isSubmitting}
      isDirty={formState.isDirty}
      onSave={join}
    >
      {!!problem && <Banner tone="error" text={problem} />}
      <FormText
        control={control}
        name="code"
        label={t('teams.joining.code')}
        hint={t('teams.joining.codeHint')}
        {...codeBox}
        autoCapitalize="characters"
        autoComplete="off"
        {...(knownName ? joinOnEnter : nameOnEnter)}
      />
      {!knownName && <DisplayNameField control={control} name="displayName" {...joinOnEnter} />}
      <Card>
        <Row gap="md" align="flex-start">
          <IconDisc icon="account-group-outline" tone="accent" />
          <Text tone="secondary" grow>
            {t('teams.joining.body')}
          </Text>
        </Row>
      </Card>
    </FormScreen>
  );
}
