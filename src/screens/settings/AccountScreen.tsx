// Settings for someone with no team open.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, DetailScreen, ListGroup, ListRow } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { SignInEndedBanner } from '../auth/SignInEndedBanner';
import { AccountSection } from './AccountSection';
import { Preferences } from './Preferences';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useAccount();
  return (
    <DetailScreen title={t('settings.title')}>
      <SignInEndedBanner />
      <ListGroup>
        <ListRow
          left={<Avatar name={displayName} />}
          title={displayName || t('settings.noName')}
          detail={t('settings.editName')}
          onPress={() => navigation.navigate('DisplayName')}
        />
      </ListGroup>
      <Preferences />
      <AccountSection exitActions={['signOut', 'deleteAccount']} />
    </DetailScreen>
  );
}
