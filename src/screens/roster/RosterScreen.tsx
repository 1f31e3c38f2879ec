import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type Choice, EmptyState, FilterChips, Row, Stack, TabScreen, Text } from '@/components/ui';
import type { Van } from '@/domain/entities';
import { isUnplanned } from '@/domain/roster/assignments';
import { runningOrder } from '@/domain/roster/rotation';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useTeam } from '@/hooks/useTeam';
import { vanChoices } from './choices';
import { ClaimBanner, ClaimPicker } from './ClaimBanner';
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
  const { claim, isBusy } = useClaims();
  const [isClaiming, setIsClaiming] = useState(false);
  const [van, setVan] = useState<Van | 'all'>('all');
  const isPlanned = !isUnplanned(team);
  const isAlone = canEdit && team.members.length === 1 && !isPlanned;
  const members = runningOrder(team).filter((member) => isAlone || van === 'all' || member.van === van);
  const filters: Choice<Van | 'all'>[] = [
    { value: 'all', label: t('roster.filter.all') },
    ...vanChoices(format),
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
        onPress={() => navigation.navigate('Member')}
      />
    </>
  );

  const header = (
    <Stack gap="md">
      <SummaryCard />
      <ClaimBanner isBusy={isBusy} onFind={() => setIsClaiming(true)} />
      <StrandedLegs />
      {!isAlone && <UnassignedLegs />}
      {!isAlone && (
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
        ListEmptyComponent={
          <Text tone="secondary" align="center">
            {t('roster.filter.emptyVan')}
          </Text>
        }
        ListFooterComponent={isAlone ? invitation : null}
      />
      {isClaiming && <ClaimPicker onPick={claim} onClose={() => setIsClaiming(false)} />}
    </TabScreen>
  );
}
