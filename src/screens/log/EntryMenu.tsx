// What a captain can do with one entry of the log.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type IconName } from '@/components/ui';
import type { Handoff } from '@/domain/entities';
import { buildDeleteRecordPatch, isWithdrawn } from '@/domain/handoffs';
import type { LogEntry } from '@/domain/raceLog';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useSave, useTeam } from '@/hooks/useTeam';
import { describeChange } from '@/i18n/describeChange';
import { getExchangeLabels } from '@/i18n/exchange';
import { buildUndoPatches } from '@/sync/revert';

interface MenuItem {
  label: string;
  icon: IconName;
  detail?: string;
  tone?: 'error';
  run(): unknown;
}

export function EntryMenu({ entry: { change, record }, onClose }: { entry: LogEntry; onClose(): void }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { notices } = useStores();
  const team = useTeam();
  const save = useSave();
  const format = useFormat();

  function listRecordItems({ id, exchangeNumber, kind, recordStatus }: Handoff): MenuItem[] {
    const items: MenuItem[] = [
      {
        label: t('log.actions.correct'),
        icon: 'clock-edit-outline',
        run: () => navigate('FixTime', { exchangeNumber }),
      },
    ];
    if (!isWithdrawn({ recordStatus })) {
      const run = () => save([buildDeleteRecordPatch(id)], t('log.actions.deleted'));
      items.push({ label: t('log.actions.delete'), icon: 'trash-can-outline', tone: 'error', run });
    }
    if (recordStatus === 'deleted' && kind !== 'estimate') {
      const run = () => save([{ table: 'handoffs', id, set: { deleted: false } }], t('log.actions.restored'));
      items.push({ label: t('log.actions.restore'), icon: 'restore', run });
    }
    return items;
  }

  function listEditItems(): MenuItem[] {
    function revert() {
      const patches = buildUndoPatches(team, [change]);
      if (patches.length > 0) return save(patches, t('log.actions.reverted'));
      notices.getState().show({ text: t('log.actions.nothingToRevert') });
    }
    const items: MenuItem[] = [
      { label: t('log.actions.revert'), detail: t('log.actions.revertDetail'), icon: 'undo', run: revert },
    ];
    const edit = (run: () => void) =>
      items.unshift({ label: t('log.actions.edit'), icon: 'pencil-outline', run });
    const [only, another] = change.patches;
    if (!only || another) return items;
    if (only.table === 'race' || only.table === 'team') edit(() => navigate('RaceSetup'));
    if (only.table === 'fitness' && team.membersById.has(only.id))
      edit(() => navigate('Fitness', { memberId: only.id }));
    if (only.table === 'legs' && team.legs.some(({ id }) => id === only.id))
      edit(() => navigate('LegForm', { legId: only.id }));
    return items;
  }

  const items = record ? listRecordItems(record) : listEditItems();
  return (
    <ActionSheet
      title={
        record ? getExchangeLabels(team, record.exchangeNumber).title : describeChange(change, team, format)
      }
      actions={items}
      onClose={onClose}
    />
  );
}
