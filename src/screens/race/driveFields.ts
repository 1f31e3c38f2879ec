// The fields of the drive times form.
import type { Member, Patch, Team, Van } from '@/domain/entities';
import { buildExchangePatch } from '@/domain/exchange';
import { canWrite } from '@/domain/roles';
import { i18n } from '@/i18n';
import { getExchangeLabels } from '@/i18n/exchange';
import type { Format } from '@/i18n/format';
import { buildVanDrivePatch, hasOwnDrive, listActiveVans, listVanStops, type VanStop } from '@/raceDay';

const { t } = i18n;

export interface DriveField {
  name: string;
  label: string;
  hint: string;
  minutes: number | null;
  /** Set on a field that may be left empty, to show what applies then. */
  placeholder?: string;
  buildPatch(minutes: number | null): Patch;
}

export const getStopFieldName = (van: Van, exchangeNumber: number): string => `van${van}To${exchangeNumber}`;

function describeDestination(team: Team, exchangeNumber: number) {
  const { short, place } = getExchangeLabels(team, exchangeNumber);
  return { label: t('race.driveTimes.to', { exchange: short }), hint: place };
}

const createStopField = (team: Team, { van, exchange, drive }: VanStop): DriveField => ({
  name: getStopFieldName(van, exchange.number),
  ...describeDestination(team, exchange.number),
  minutes: drive.source === 'stated' ? drive.minutes : null,
  placeholder: t(drive.source === 'stated' ? 'race.driveTimes.unknown' : 'race.driveTimes.guess', {
    minutes: drive.minutes,
  }),
  buildPatch: (minutes) => buildVanDrivePatch(team, van, exchange.number, minutes),
});

const listCourseFields = (team: Team): DriveField[] =>
  team.legs.map(({ number, driveMin }) => ({
    name: `leg${number}`,
    ...describeDestination(team, number),
    label: t('race.driveTimes.alongLeg', { number }),
    minutes: driveMin,
    buildPatch: (minutes) => buildExchangePatch(team, number, { driveMin: minutes ?? driveMin }),
  }));

/** Each van's own drives, then the drive along each leg, less those that `editor` may not set. */
export function listDriveSections(team: Team, editor: Member, format: Format) {
  const vanSections = listActiveVans(team).map((van) => ({
    title: t('race.driveTimes.vanSection', { van: format.van(van) }),
    fields: listVanStops(team, van).flatMap((stop) =>
      hasOwnDrive(stop.drive) ? createStopField(team, stop) : [],
    ),
  }));
  return [...vanSections, { title: t('race.driveTimes.courseSection'), fields: listCourseFields(team) }]
    .map(({ title, fields }) => ({
      title,
      fields: fields.filter(({ buildPatch }) => canWrite(team, editor, buildPatch(0))),
    }))
    .filter(({ fields }) => fields.length > 0);
}
