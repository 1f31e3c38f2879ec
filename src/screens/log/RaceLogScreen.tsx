import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SERVER_DEVICE } from '@shared/ids';
import {
  DetailScreen,
  EmptyState,
  FilterChips,
  ScreenList,
  Stack,
  StatTile,
  StatTiles,
} from '@/components/ui';
import { type LogEntry, logEntries } from '@/domain/raceLog';
import { useCan, useTeam } from '@/hooks/useTeam';
import { isRevertible } from '@/sync/revert';
import { RivalTap } from '../handoff/RivalTap';
import { EntryMenu } from './EntryMenu';
import { LogCard } from './LogCard';

const filters = ['all', 'handoffs', 'edits'] as const;

/** The server names whoever joins in a change of its own, which only repeats "Ana joined the team". */
const isNameOfNewcomer = ({ change }: LogEntry) =>
  change.device === SERVER_DEVICE && change.patches.every(({ table }) => table === 'names');

export function RaceLogScreen() {
  const { t } = useTranslation();
  const team = useTeam();
  const mayEdit = useCan('editLog');
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const [chosen, setChosen] = useState<LogEntry | null>(null);

  const lists = useMemo(() => {
    const all = logEntries(team).filter((entry) => !isNameOfNewcomer(entry));
    return { all, handoffs: all.filter(({ record }) => record), edits: all.filter(({ record }) => !record) };
  }, [team]);
  const entries = lists[filter];
  const duplicates = team.records.filter(({ recordStatus }) => recordStatus === 'duplicate');

  const header = (
    <Stack>
      <StatTiles>
        <StatTile
          value={String(team.handoffs.filter(Boolean).length)}
          label={t('log.count.handoffs')}
          tone="primary"
        />
        <StatTile value={String(duplicates.length)} label={t('log.count.duplicates')} tone="warning" />
        <StatTile value={String(lists.edits.length)} label={t('log.count.edits')} tone="accent" />
      </StatTiles>
      {[...new Set(duplicates.map(({ exchangeNumber }) => exchangeNumber))].map((number) => (
        <RivalTap key={number} exchangeNumber={number} />
      ))}
      <FilterChips
        label={t('log.filter.label')}
        options={filters.map((value) => ({ value, label: t(`log.filter.${value}`) }))}
        value={filter}
        onChange={setFilter}
      />
    </Stack>
  );

  return (
    <DetailScreen title={t('log.title')} scroll={false}>
      <ScreenList
        gap="none"
        data={entries}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="timeline-text-outline" title={t('log.empty.title')} text={t('log.empty.text')} />
        }
        renderItem={({ item, index }) => (
          <LogCard
            entry={item}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
            onPress={
              mayEdit && (item.record || isRevertible(item.change)) ? () => setChosen(item) : undefined
            }
          />
        )}
      />
      {chosen && <EntryMenu entry={chosen} onClose={() => setChosen(null)} />}
    </DetailScreen>
  );
}
