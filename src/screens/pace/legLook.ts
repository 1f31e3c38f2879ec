// How a leg's runner and result are worded and coloured, wherever a projection is shown.
import type { Member } from '@/domain/entities';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { type Tone, vanTone } from '@/theme/colors';

export const runnerName = (runner: Member | null, format: Format): string =>
  runner ? format.name(runner) : i18n.t('pace.noRunner');

export const runnerTone = (runner: Member | null): Tone => (runner ? vanTone(runner.van) : 'faint');

export const varianceTone = (sec: number): Tone =>
  Math.round(sec) === 0 ? 'secondary' : sec > 0 ? 'warning' : 'success';
