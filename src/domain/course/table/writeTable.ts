import { type CsvCell, writeCsv } from '@/lib/csv';
import { roundTo } from '@/lib/number';
import { fromMetric, type Units } from '@/lib/units';
import type { Team } from '../../entities';
import { getExchange } from '../../exchange';
import { formatClosingTime } from './closingTimes';

/**
 * The course, with nothing about the team, in a form that `readTable` takes without a question. The headings are
 * part of that form, so they are the same in every language.
 */
export function writeTable(team: Team, units: Units): string {
  const [length, height] = units === 'metric' ? ['km', 'm'] : ['mi', 'ft'];
  const placeHeadings = (side: string) => [`${side} name`, `${side} latitude`, `${side} longitude`];
  const place = (number: number): CsvCell[] => {
    const { name, lat, lon } = getExchange(team, number);
    return [name, lat, lon];
  };
  const climb = (metres: number) => roundTo(fromMetric('height', metres, units), 1);
  return writeCsv([
    [
      'Leg',
      `Leg distance (${length})`,
      `Gain (${height})`,
      `Loss (${height})`,
      ...placeHeadings('Start'),
      ...placeHeadings('End'),
      'Drive (min)',
      'Note',
      'Closes',
      'Leg name',
    ],
    ...team.legs.map(({ number, distanceKm, gainM, lossM, driveMin, note, closesAt, name }) => [
      number,
      distanceKm && roundTo(fromMetric('distance', distanceKm, units), 4),
      climb(gainM),
      climb(lossM),
      ...place(number - 1),
      ...place(number),
      driveMin,
      note,
      closesAt && formatClosingTime(closesAt, team.race.timeZone),
      name,
    ]),
  ]);
}
