// A handoff whose leg the server has rejected keeps its time, and can be moved to an exchange of the current course.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getExchangeOption } from '@/components/roster/options';
import { Banner, PickerSheet } from '@/components/ui';
import type { OrphanedRecord } from '@/domain/entities';
import { buildDeleteRecordPatch, buildMoveRecordPatch, listRecordableExchanges } from '@/domain/handoffs';
import { canWrite } from '@/domain/roles';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { sortByProximity } from '@/raceDay/recordChecks';

/** The first one that the user may move. */
export function useOrphanedRecord(): OrphanedRecord | undefined {
  const team = useTeam();
  const me = useMe();
  return team.orphanedRecords.find(({ id }) => canWrite(team, me, buildMoveRecordPatch(team, id, 0)));
}

export function OrphanedRecordBanner({ record: { id, at } }: { record: OrphanedRecord }) {
  const { t } = useTranslation();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const time = useFormat().clock(at, { seconds: true });
  const [isChoosing, setIsChoosing] = useState(false);

  const options = [
    ...sortByProximity(team, listRecordableExchanges(team), at).map((number) =>
      getExchangeOption(team, number),
    ),
    ...(canWrite(team, me, buildDeleteRecordPatch(id))
      ? [{ value: null, label: t('cloud.orphan.delete') }]
      : []),
  ];
  const resolveRecord = (exchangeNumber: number | null) =>
    exchangeNumber === null
      ? save([buildDeleteRecordPatch(id)])
      : save([buildMoveRecordPatch(team, id, exchangeNumber)], t('cloud.orphan.moved'));

  return (
    <>
      <Banner
        tone="warning"
        icon="map-marker-question-outline"
        title={t('cloud.orphan.title', { time })}
        text={t('cloud.orphan.text')}
        action={{ label: t('cloud.orphan.choose'), onPress: () => setIsChoosing(true) }}
      />
      <PickerSheet
        visible={isChoosing}
        title={t('handoff.where.title', { time })}
        options={options}
        onPick={resolveRecord}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
