// Says what was rolled back and why, whether the server's rejection came by internet or from a teammate's phone.
import type { Change } from '@shared/change';
import { getDeviceOwner } from '@/domain/race';
import { i18n } from '@/i18n';
import { describeChange } from '@/i18n/describeChange';
import type { Unsubscribe } from '@/lib/ports';
import type { Replica } from '@/sync/replica';
import { createUserFormat } from '../settingsStore';
import type { CloudContext } from './context';

export function announceRejections({ showNotice, settings }: CloudContext, replica: Replica): Unsubscribe {
  let latest = replica.team;
  return replica.subscribe(({ dropped }) => {
    // A change is described against the team that still had it.
    const team = latest;
    latest = replica.team;
    const wasShown = (change: Change) =>
      change.device === replica.credentials.device || team.changes.includes(change);
    const rejected = dropped.flatMap(({ change, reason }) =>
      reason === 'erased' || !wasShown(change)
        ? []
        : [{ change, reason, author: getDeviceOwner(team, change.device) }],
    );
    const mine = rejected.find(({ author }) => author?.id === replica.credentials.memberId);
    const reported = mine ?? rejected[0];
    if (!reported) return;
    const format = createUserFormat(settings.getState(), team.race.timeZone);
    const text = i18n.t(mine ? 'cloud.rejection.mine' : 'cloud.rejection.theirs', {
      name: format.name(reported.author),
      what: describeChange(reported.change, team, format),
      why: i18n.t(`cloud.rejection.why.${reported.reason}`),
    });
    const count = rejected.length - 1;
    showNotice({
      text: count > 0 ? `${text} ${i18n.t('cloud.rejection.more', { count })}` : text,
      isProblem: true,
    });
  });
}
