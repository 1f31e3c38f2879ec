// Records from before the scheduled start. Only the team knows their cause, so each cause is offered with its fix.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Banner, ListGroup, ListRow } from '@/components/ui';
import { getScheduledStartAt } from '@/domain/race';
import { can, canWrite } from '@/domain/roles';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { describeEarlyTime } from '@/i18n/describeRecordWarning';
import { SECOND_MS } from '@/lib/time';
import { buildDeleteEarlyRecordPatches, type EarlyRecords } from '@/raceDay/earlyRecords';

interface Props {
  earlyRecords: EarlyRecords;
  /** Renders one row, for use beneath another banner. */
  isCompact: boolean;
}

export function EarlyRecordsBanner({ earlyRecords, isCompact }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const [isChoosing, setIsChoosing] = useState(false);

  const { exchangeNumber, at } = earlyRecords.first;
  const deletePatches = buildDeleteEarlyRecordPatches(team, earlyRecords);
  const count = deletePatches.length;
  const isProbablyTrial = earlyRecords.plausibleRunningMs === 0;
  // Restoring a deleted record needs `editLog`, so without it only probable trial taps are offered for deletion.
  const canRestore = can(me.role, 'editLog');
  const canDelete =
    canRestore || (isProbablyTrial && deletePatches.every((patch) => canWrite(team, me, patch)));
  const undoText = canRestore ? t('race.early.deleted', { count }) : undefined;
  const causes = [
    {
      name: 'trial',
      icon: 'trash-can-outline',
      isAllowed: canDelete,
      run: () => save(deletePatches, undoText),
    },
    {
      name: 'start',
      icon: 'calendar-edit',
      isAllowed: can(me.role, 'editRace'),
      run: () => navigate('RaceSetup'),
    },
    {
      name: 'clock',
      icon: 'clock-edit-outline',
      isAllowed: can(me.role, 'correctTimes'),
      run: () => navigate('FixTime', { exchangeNumber }),
    },
  ] as const;
  const fixes = causes
    .filter(({ isAllowed }) => isAllowed)
    .map(({ name, icon, run }) => ({
      icon,
      run,
      label: t(`race.early.${name}.label`),
      detail: t(`race.early.${name}.detail`, { count }),
    }));

  const text = describeEarlyTime(team, earlyRecords.first, format);
  const action =
    fixes.length > 0 ? { label: t('race.early.fix'), onPress: () => setIsChoosing(true) } : undefined;
  const heading = {
    tone: 'warning',
    icon: 'clock-alert-outline',
    title: t(isProbablyTrial ? 'race.early.trialTitle' : 'race.early.startTitle'),
  } as const;
  const summary = t('race.early.summary', {
    span: format.span((getScheduledStartAt(team.race) - at) / SECOND_MS),
  });
  return (
    <>
      {isCompact ? (
        <ListGroup>
          <ListRow {...heading} detail={summary} onPress={action?.onPress} />
        </ListGroup>
      ) : (
        <Banner
          {...heading}
          text={canDelete ? text : `${text} ${t('race.early.askCaptain')}`}
          action={action}
        />
      )}
      <ActionSheet
        visible={isChoosing}
        title={t('race.early.question')}
        actions={fixes}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
