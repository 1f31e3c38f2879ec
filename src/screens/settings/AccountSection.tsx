import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type IconName, ListGroup, ListRow, Section } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import { useTheme } from '@/theme';
import { type ExitAction, useExitActions } from './useExitActions';

const icons: Record<ExitAction, IconName> = {
  signOut: 'logout',
  leaveTeam: 'account-minus-outline',
  deleteAccount: 'trash-can-outline',
};

export function AccountSection({ exitActions }: { exitActions: readonly ExitAction[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { identity } = useAccount();
  const { busyAction, handlers } = useExitActions();
  const spinner = (
    <ActivityIndicator color={useTheme().colors.error} aria-label={t('settings.account.busy')} />
  );
  return (
    <Section title={t(exitActions.length > 0 ? 'settings.account.title' : 'settings.account.privacyTitle')}>
      <ListGroup>
        <ListRow
          icon="shield-lock-outline"
          tone="info"
          title={t('settings.data.title')}
          detail={t('settings.data.detail')}
          onPress={() => navigation.navigate('YourData')}
        />
        {exitActions.map((kind) => (
          <ListRow
            key={kind}
            icon={icons[kind]}
            tone="error"
            title={t(`settings.${kind}.label`)}
            detail={kind === 'signOut' ? identity?.email : undefined}
            right={busyAction === kind ? spinner : null}
            disabled={busyAction !== null}
            onPress={handlers[kind]}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
