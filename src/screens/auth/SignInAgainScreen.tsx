// Renews a sign-in that the server has ended, over whatever is open, so that the race and its queue stay as they are.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, Card, DetailScreen } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useStores } from '@/hooks/useStores';
import { SignInSteps } from './SignInSteps';

export function SignInAgainScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notices } = useStores();
  const { identity } = useAccount();

  function finish() {
    notices.getState().show({ text: t('auth.again.done') });
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <DetailScreen title={t('auth.again.title')}>
      <Banner icon="shield-check-outline" text={t('auth.again.body')} />
      <Card raised gap="lg">
        <SignInSteps fixedEmail={identity?.email} onSignedIn={finish} />
      </Card>
    </DetailScreen>
  );
}
