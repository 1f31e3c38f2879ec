import type { Handoff, Team } from '@/domain/entities';
import { getDeviceOwner } from '@/domain/race';
import { i18n } from '.';
import type { Format } from './format';

/** "Recorded Sat 02:41:07 by Ana". */
export const describeRecordTime = ({ kind, at, device }: Handoff, team: Team, format: Format): string =>
  i18n.t(`handoff.kind.${kind}`, {
    time: format.clock(at, { seconds: true, weekday: true }),
    name: format.name(getDeviceOwner(team, device)),
  });
