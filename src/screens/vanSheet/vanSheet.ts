// What the van sheet says, as plain text, for both the page and its preview.
import type { Member, Team, Van } from '@/domain/entities';
import { sumDistanceKm } from '@/domain/roster/assignments';
import { hasTwoVans } from '@/domain/roster/vans';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { joinWithDots } from '@/i18n/roster';
import { isNightLeg, projectTeam } from '@/projection';
import { clampMistimedRecords, listActiveVans, listLegPlans } from '@/raceDay';
import { buildSheetRows, type SheetRow } from './sheetRows';

const { t } = i18n;

export type SheetScope = Van | 'team';

export interface VanSheet {
  fileName: string;
  scopeName: string;
  teamName: string;
  raceLine: string;
  stats: { value: string; label: string }[];
  /** Selects the column headings: a team with no vans drives nowhere. */
  travel: 'drive' | 'noDrive';
  rows: SheetRow[];
  /** Everyone with a phone number, in either van. */
  contacts: { member: Member; name: string; role: string }[];
  key: string;
  printed: string;
}

const listContacts = (team: Team, format: Format): VanSheet['contacts'] =>
  team.members
    .filter(({ contact }) => contact.phone)
    .sort((a, b) => a.van - b.van)
    .map((member) => ({
      member,
      name: format.name(member),
      role: joinWithDots(
        hasTwoVans(team) && format.van(member.van),
        member.role !== 'runner' && format.role(member.role),
        member.isDriver && t('vanSheet.driver'),
      ),
    }));

export function buildVanSheet(recordedTeam: Team, scope: SheetScope, format: Format, now: number): VanSheet {
  const team = clampMistimedRecords(recordedTeam, now);
  const { startAt, finish } = projectTeam(team);
  const ownLegs = listLegPlans(team).flatMap(({ van, leg }) =>
    scope === 'team' || van === scope ? leg : [],
  );
  const scopeName = scope === 'team' ? t('vanSheet.team') : format.van(scope);
  const travel = team.race.vanCount === 0 ? 'noDrive' : 'drive';
  const zone = team.race.timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  const rows = buildSheetRows(team, scope === 'team' ? listActiveVans(team) : [scope], format);
  return {
    fileName: t('vanSheet.fileName', { team: team.name, scope: scopeName }),
    scopeName,
    teamName: team.name,
    raceLine: joinWithDots(team.race.name, format.date(startAt)),
    stats: [
      { value: format.clock(startAt, { weekday: true }), label: t('vanSheet.start') },
      {
        value: format.clock(finish?.actualArrivalAt ?? finish?.bestArrivalAt, { weekday: true }),
        label: t(finish?.actualArrivalAt ? 'vanSheet.finished' : 'vanSheet.finish'),
      },
      { value: format.distance(sumDistanceKm(ownLegs)), label: t('vanSheet.distance') },
      { value: `${ownLegs.length}`, label: t('vanSheet.legs') },
      {
        value: `${ownLegs.filter(({ number }) => isNightLeg(team, number)).length}`,
        label: t('vanSheet.nightLegs'),
      },
    ],
    travel,
    rows,
    contacts: listContacts(team, format),
    key: `${t(`vanSheet.key.${travel}`, { percent: team.race.bufferPct })} ${t('vanSheet.zone', { zone })}`,
    printed: t('vanSheet.printed', { date: format.date(now), time: format.clock(now) }),
  };
}
