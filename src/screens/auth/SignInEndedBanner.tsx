import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useNeedsSignIn } from '@/hooks/useAccount';
import { useIsPractice } from '@/hooks/useTeam';

/** Shows only while the server has ended the sign-in. */
export function SignInEndedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPractice = useIsPractice();
  const action = { label: t('auth.again.title'), onPress: () => navigation.navigate('SignInAgain') };
  return useNeedsSignIn() && !isPractice ? (
    <Banner tone="warning" title={t('auth.again.ended')} text={t('auth.again.body')} action={action} />
  ) : null;
}
