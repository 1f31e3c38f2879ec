import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVanChoices } from '@/components/roster/choices';
import { Button, type Choice, EmptyState, FilterChips, Row, Stack, TabScreen, Text } from '@/components/ui';
import type { Van } from '@/domain/entities';
import { isUnplanned } from '@/domain/roster/assignments';
import { shouldOfferClaim } from '@/domain/roster/claims';
import { listRosterMembers } from '@/domain/roster/rotation';
import { hasTwoVans, listVans } from '@/domain/roster/vans';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useIsPractice, useMe, useTeam } from '@/hooks/useTeam';
import { ClaimCard, ClaimPicker } from './ClaimCard';
import { DragArea } from './drag/DragArea';
import { MemberCard } from './MemberCard';
import { StrandedLegs } from './StrandedLegs';
import { SummaryCard } from './SummaryCard';
import { UnassignedLegs } from './UnassignedLegs';
import { useClaims } from './useClaims';

export function RosterScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const canEdit = useCan('editRoster');
  const me = useMe();
  const isPractice = useIsPractice();
  const { claim, confirmClaim, isBusy } = useClaims();
  const [isClaimDeclined, setIsClaimDeclined] = useState(false);
  const [isClaiming, setIsClaiming] = useState(false);
  const [van, setVan] = useState<Van | 'all'>('all');
  const isPlanned = !isUnplanned(team);
  const isAlone = canEdit && team.members.length === 1 && !isPlanned;
  const members = listRosterMembers(team).filter(
    (member) => !hasTwoVans(team) || van === 'all' || member.van === van,
  );
  const filters: Choice<Van | 'all'>[] = [
    { value: 'all', label: t('roster.filter.all') },
    ...getVanChoices(listVans(team), format),
  ];
  const paste = { icon: 'content-paste', onPress: () => navigation.navigate('PasteRunners') } as const;

  const actions = canEdit && (
    <>
      {!isAlone && (
        <Button
          {...paste}
          size="small"
          variant="tonal"
          label={t('roster.pasteShort')}
          accessibilityLabel={t('roster.pasteList')}
        />
      )}
      <Button
        size="small"
        icon="plus"
        label={t('roster.add')}
        accessibilityLabel={t('roster.addRunner')}
        onPress={() => navigation.navigate('MemberForm')}
      />
    </>
  );

  const header = (
    <Stack gap="md">
      {!isPractice && !isClaimDeclined && shouldOfferClaim(team, me) && (
        <ClaimCard isBusy={isBusy} onClaim={claim} onFind={() => setIsClaiming(true)} />
      )}
      <SummaryCard />
      <StrandedLegs />
      {!isAlone && <UnassignedLegs />}
      {hasTwoVans(team) && (
        <FilterChips label={t('roster.filter.label')} options={filters} value={van} onChange={setVan} />
      )}
      {canEdit && isPlanned && (
        <Row>
          <Text variant="small" tone="secondary" grow>
            {t('roster.drag.hint')}
          </Text>
          <Button
            variant="outline"
            size="small"
            label={t('roster.order.title')}
            onPress={() => navigation.navigate('RunningOrder')}
          />
        </Row>
      )}
    </Stack>
  );

  const invitation = (
    <EmptyState icon="account-group-outline" title={t('roster.alone.title')} text={t('roster.alone.text')}>
      <Button {...paste} label={t('roster.pasteList')} />
    </EmptyState>
  );

  return (
    <TabScreen title={t('roster.title')} action={actions} scroll={false}>
      <DragArea
        data={members}
        renderItem={({ item }) => <MemberCard member={item} />}
        ListHeaderComponent={header}
        ListFooterComponent={isAlone ? invitation : null}
      />
      {isClaiming && (
        <ClaimPicker
          onPick={(entryId) => (entryId ? confirmClaim(entryId) : setIsClaimDeclined(true))}
          onClose={() => setIsClaiming(false)}
        />
      )}
    </TabScreen>
  );
}
