// What an update changed on this phone, in the user's words.
import type { Van } from '@/domain/entities';
import { i18n } from '@/i18n';
import { describeChange } from '@/i18n/describeChange';
import { getExchangeLabels } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import { listRemainingStops } from '@/raceDay';
import type { UpdateResult } from '@/sync/update';

const MAX_LISTED_CHANGES = 3;

export interface UpdateReport {
  tone: 'success' | 'info' | 'error';
  title: string;
  text: string;
}

type AppliedUpdate = Extract<UpdateResult, { status: 'applied' }>;

function describeLeaveBy({ before, after }: AppliedUpdate, van: Van, now: number, format: Format): string[] {
  const [stop] = listRemainingStops(after, van, now);
  if (!stop || stop.leaveByAt === null) return [];
  const previous = listRemainingStops(before, van, now).find(
    ({ exchange }) => exchange.number === stop.exchange.number,
  );
  const time = format.clock(stop.leaveByAt, { weekday: true });
  const sentence = i18n.t(stop.drive.minutes > 0 ? 'updates.result.leaveBy' : 'updates.result.beThereBy', {
    exchange: getExchangeLabels(after, stop.exchange.number).short,
    time,
  });
  if (!previous?.leaveByAt) return [`${sentence}.`];
  const previousTime = format.clock(previous.leaveByAt, { weekday: true });
  return [
    i18n.t(previousTime === time ? 'updates.result.unmoved' : 'updates.result.moved', {
      sentence,
      previousTime,
    }),
  ];
}

export function describeUpdateResult(
  result: UpdateResult,
  van: Van,
  now: number,
  format: Format,
): UpdateReport {
  if (result.status === 'rejected')
    return {
      tone: 'error',
      title: i18n.t('updates.result.rejected'),
      text: i18n.t(`updates.error.${result.errorCode}`),
    };
  const { newChanges, after } = result;
  if (newChanges.length === 0)
    return { tone: 'info', title: i18n.t('updates.result.known'), text: i18n.t('updates.result.unchanged') };
  const listed = newChanges.slice(-MAX_LISTED_CHANGES).reverse();
  const lines = listed.map((change) => `• ${describeChange(change, after, format)}`);
  const count = newChanges.length - listed.length;
  if (count > 0) lines.push(`• ${i18n.t('updates.result.earlier', { count })}`);
  return {
    tone: 'success',
    title: i18n.t('updates.result.applied'),
    text: [...describeLeaveBy(result, van, now, format), lines.join('\n')].join('\n\n'),
  };
}
