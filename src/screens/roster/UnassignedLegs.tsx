// The warning that lists the legs with no runner, and the quickest ways to give them one.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, Row, Text } from '@/components/ui';
import { isUnplanned, listAssignedLegs } from '@/domain/roster/assignments';
import { buildRotationPatches, canRun, getRotation } from '@/domain/roster/rotation';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useSave, useTeam } from '@/hooks/useTeam';
import { formatLegNumbers } from '@/i18n/roster';
import { LegChips } from './LegChips';

export function UnassignedLegs() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const canEdit = useCan('editRoster');
  const legs = listAssignedLegs(team, null);
  if (legs.length === 0) return null;

  const isFresh = isUnplanned(team);
  const numbers = formatLegNumbers(legs, format);
  return (
    <Card tone="warning">
      <Row role="alert">
        <Icon name="alert-outline" size={22} tone="warning" />
        <Text variant="strong" tone="warning" grow>
          {isFresh
            ? t('roster.unassigned.all')
            : t('roster.unassigned.title', { count: legs.length, numbers })}
        </Text>
      </Row>
      {canEdit && isFresh ? (
        <RotationOffer />
      ) : (
        <Text>{t(`roster.unassigned.${canEdit ? 'drag' : 'ask'}`)}</Text>
      )}
      {!isFresh && <LegChips legs={legs} tone="warning" />}
    </Card>
  );
}

function RotationOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const rotation = getRotation(team);
  const runners = rotation.slots.map(({ runnerId }) => team.membersById.get(runnerId));
  const omittedNames = team.members
    .filter((member) => canRun(member) && !runners.includes(member))
    .map(format.name);
  const chooseOrder = { label: t('roster.order.open'), onPress: () => navigation.navigate('RunningOrder') };
  if (runners.length === 0)
    return (
      <>
        <Text>{t('roster.unassigned.noOrder')}</Text>
        <Button {...chooseOrder} />
      </>
    );

  const ends = { first: format.name(runners[0]), last: format.name(runners.at(-1)) };
  return (
    <>
      <Text>{t('roster.unassigned.rotation', { count: runners.length, ...ends })}</Text>
      {omittedNames.length > 0 && (
        <Text>
          {t('roster.unassigned.leftOut', { count: omittedNames.length, names: format.list(omittedNames) })}
        </Text>
      )}
      <Button
        icon="autorenew"
        haptic="commit"
        label={t('roster.unassigned.fill')}
        onPress={() => save(buildRotationPatches(team, rotation), t('roster.order.done'))}
      />
      <Button variant="text" size="small" {...chooseOrder} />
    </>
  );
}
