import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Card, HeroScreen, IconDisc, Mark, Row, Stack, Text } from '@/components/ui';
import { useAccountActions } from '@/hooks/useAccount';
import { useBusy } from '@/hooks/useBusy';
import { useStores } from '@/hooks/useStores';
import { space } from '@/theme';
import { SignInSteps } from './SignInSteps';
import { StepHeading } from './StepHeading';

/** On a shorter screen the header shrinks, so that the whole form shows without scrolling. */
const TALL_SCREEN = 760;

const promises = [
  { key: 'leaveBy', icon: 'clock-fast', tone: 'urgent' },
  { key: 'handoff', icon: 'gesture-tap', tone: 'primary' },
  { key: 'sync', icon: 'bluetooth', tone: 'info' },
] as const;

export function SignInScreen() {
  const { t } = useTranslation();
  const { hasServer } = useAccountActions();
  const [isStarting, startPractice] = useBusy(useStores().practice.start);
  const isTall = useWindowDimensions().height >= TALL_SCREEN;
  const practice = {
    label: t('auth.practice'),
    icon: 'school-outline',
    loading: isStarting,
    onPress: startPractice,
  } as const;

  const header = (
    <Stack gap="xs" align="center" style={isTall && styles.tall}>
      <Mark size={isTall ? 88 : 48} />
      <Text role="heading" variant="display">
        {t('common.appName')}
      </Text>
      <Text tone="secondary" align="center">
        {t('auth.tagline')}
      </Text>
    </Stack>
  );

  return (
    <HeroScreen header={header}>
      <Card raised gap="lg">
        {hasServer ? (
          <SignInSteps />
        ) : (
          <>
            <StepHeading title={t('auth.noServer.title')} body={t('auth.noServer.body')} />
            <Button {...practice} size="large" />
          </>
        )}
      </Card>
      {hasServer && <Button {...practice} variant="text" />}
      <Stack gap="md" style={styles.promises}>
        {promises.map(({ key, icon, tone }) => (
          <Row key={key} gap="md">
            <IconDisc square icon={icon} tone={tone} />
            <Stack gap="none" grow>
              <Text variant="strong">{t(`auth.promises.${key}.title`)}</Text>
              <Text variant="small" tone="secondary">
                {t(`auth.promises.${key}.body`)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  tall: { paddingTop: space.xxl, paddingBottom: space.lg },
  promises: { paddingHorizontal: space.lg, paddingTop: space.sm },
});
