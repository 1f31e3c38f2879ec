// How many are on the team, and the code that brings in more.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Divider, IconButton, Row, Stack, Tag, Text, useConfirm } from '@/components/ui';
import { hasTwoVans, listVans } from '@/domain/roster/vans';
import { useOnlineActions } from '@/hooks/useAccount';
import { useStores } from '@/hooks/useStores';
import { useCan, useIsPractice, useTeam } from '@/hooks/useTeam';
import { shareText } from '@/services/device/share';
import { fonts, getVanTone } from '@/theme';

export function SummaryCard() {
  const { t } = useTranslation();
  const team = useTeam();
  const { members } = team;
  const driverCount = members.filter(({ isDriver }) => isDriver).length;
  const isPractice = useIsPractice();
  return (
    <Card raised gap="md">
      <Row wrap justify="space-between">
        <Row align="baseline">
          <Text variant="display" tone="primary">
            {members.length}
          </Text>
          <Text variant="subheading" tone="secondary">
            {t('roster.summary.people', { count: members.length })}
          </Text>
        </Row>
        <Row wrap gap="xs" style={styles.tags}>
          {hasTwoVans(team) &&
            listVans(team).map((van) => {
              const count = members.filter((member) => member.van === van).length;
              return (
                <Tag key={van} label={t('roster.summary.inVan', { van, count })} tone={getVanTone(van)} />
              );
            })}
          {driverCount > 0 && <Tag label={t('roster.summary.drivers', { count: driverCount })} tone="info" />}
        </Row>
      </Row>
      {!isPractice && <Divider />}
      {!isPractice && <Invite />}
    </Card>
  );
}

function Invite() {
  const { t } = useTranslation();
  const { name: team, inviteCode: code } = useTeam();
  const { show } = useStores().notices.getState();
  const { replaceInviteCode } = useOnlineActions();
  const canReplace = useCan('editRoster');
  const confirm = useConfirm();
  const [isReplacing, setIsReplacing] = useState(false);

  async function share() {
    const outcome = await shareText(t('roster.invite.message', { team, code }));
    if (outcome !== 'offered')
      show({ text: t(`roster.invite.${outcome}`, { code }), isProblem: outcome === 'failed' });
  }

  async function replace() {
    const question = {
      title: t('roster.invite.replaceTitle'),
      text: t('roster.invite.replaceText', { code }),
      confirmLabel: t('roster.invite.replaceConfirm'),
    };
    if (!(await confirm(question))) return;
    setIsReplacing(true);
    if (await replaceInviteCode()) show({ text: t('roster.invite.replaced') });
    setIsReplacing(false);
  }

  return (
    <Row wrap gap="none" justify="space-between">
      <Stack gap="none">
        <Text variant="fieldName" tone="secondary">
          {t('roster.invite.label')}
        </Text>
        <Text
          selectable
          testID="invite-code"
          variant="heading"
          tone={isReplacing ? 'faint' : 'text'}
          style={styles.code}
        >
          {code}
        </Text>
      </Stack>
      <Row gap="none">
        {canReplace && (
          <IconButton
            icon="autorenew"
            tone="secondary"
            label={t('roster.invite.replace')}
            disabled={isReplacing}
            onPress={replace}
          />
        )}
        <Button
          size="small"
          variant="tonal"
          icon="share-variant"
          label={t('roster.invite.share')}
          accessibilityLabel={t('roster.invite.shareLabel')}
          loading={isReplacing}
          onPress={share}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tags: { flexShrink: 1 },
  code: { fontFamily: fonts.mono, letterSpacing: 2 },
});
