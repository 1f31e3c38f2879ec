// What a captain should know before trusting a preview, in words.
import type { MapReading } from '@/domain/course/map/readMaps';
import type { RouteWarning } from '@/domain/course/map/route';
import type { CourseReading } from '@/domain/course/readCourse';
import type { TableReading } from '@/domain/course/table/readTable';
import type { Role } from '@/domain/course/table/types';
import type { Team } from '@/domain/entities';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { describeNumbers } from '@/i18n/importProblems';
import { addTo } from '@/lib/collections';
import { getColumnName } from './Columns';

interface Remark {
  text: string;
  isWarning?: boolean;
}

const MAX_LISTED_GAPS = 4;

const createWarning = (text: string): Remark => ({ text, isWarning: true });

function listTableRemarks(table: TableReading, hasMap: boolean, format: Format): (Remark | false)[] {
  const { columns, unreadColumns, skippedRows, isNumberedFromZero } = table;
  const hasRole = (...roles: Role[]) => columns.some(({ role }) => role && roles.includes(role));
  const lacksHills =
    !hasMap && hasRole('distance', 'runningTotal', 'net') && !hasRole('gain', 'loss', 'hills');
  const unreadNames = unreadColumns.map((column) => `“${getColumnName(column)}”`);
  return [
    lacksHills && createWarning(i18n.t(hasRole('net') ? 'imports.table.netOnly' : 'imports.table.noHills')),
    isNumberedFromZero && createWarning(i18n.t('imports.table.fromZero')),
    hasRole('runningTotal') && !hasRole('distance') && { text: i18n.t('imports.table.runningTotal') },
    unreadNames.length > 0 && { text: i18n.t('imports.table.unread', { list: format.list(unreadNames) }) },
    skippedRows.length > 0 && { text: i18n.t('imports.table.skipped', describeNumbers(skippedRows, format)) },
  ];
}

function listMapRemarks({ matches, areExchangesAssumed }: MapReading, format: Format): (Remark | false)[] {
  const legsByWarning = new Map<RouteWarning, number[]>();
  const gaps: { number: number; distance: string }[] = [];
  for (const { legNumber, outcome, gapKm } of matches) {
    if (legNumber === null || 'cause' in outcome) continue;
    for (const warning of outcome.warnings) addTo(legsByWarning, warning, legNumber);
    if (gapKm) gaps.push({ number: legNumber, distance: format.distance(gapKm) });
  }
  const numbers = matches.flatMap(({ legNumber }) => legNumber ?? []);
  const prefixLegs = (legNumbers: number[], text: string) =>
    createWarning(
      legNumbers.length === numbers.length
        ? text
        : i18n.t('imports.map.aboutLegs', { ...describeNumbers(legNumbers, format), text }),
    );
  const [first = 0] = numbers;
  const missingNumbers = Array.from(
    { length: (numbers.at(-1) ?? 0) - first },
    (_, index) => first + index,
  ).filter((number) => !numbers.includes(number));
  return [
    areExchangesAssumed && createWarning(i18n.t('imports.map.assumedExchanges', { count: numbers.length })),
    missingNumbers.length > 0 &&
      createWarning(i18n.t('imports.preview.missing', describeNumbers(missingNumbers, format))),
    ...(gaps.length > MAX_LISTED_GAPS
      ? [
          prefixLegs(
            gaps.map(({ number }) => number),
            i18n.t('imports.map.gaps'),
          ),
        ]
      : gaps.map(({ number, distance }) =>
          prefixLegs([number], i18n.t('imports.map.gap', { distance, number: number - 1 })),
        )),
    ...[...legsByWarning].map(([warning, legNumbers]) =>
      prefixLegs(legNumbers, i18n.t(`imports.map.warning.${warning}`)),
    ),
    matches.some(({ line, legNumber }) => line && legNumber) && { text: i18n.t('imports.map.hint') },
  ];
}

/** Warnings come first. */
export function listRemarks({ legs, table, map }: CourseReading, team: Team, format: Format): Remark[] {
  const measuredLegs = legs.filter(({ distanceKm }) => distanceKm);
  const replacedCount = measuredLegs.filter(({ number }) => team.legs[number - 1]?.distanceKm).length;
  const remarks: (Remark | false)[] = [
    replacedCount > 0 && createWarning(i18n.t('imports.preview.replaces', { count: replacedCount })),
    measuredLegs.length === 0 && { text: i18n.t('imports.preview.updates', { count: legs.length }) },
    ...(table ? listTableRemarks(table, !!map, format) : []),
    ...(map ? listMapRemarks(map, format) : []),
  ];
  return remarks
    .filter((remark) => remark !== false)
    .sort((a, b) => Number(!a.isWarning) - Number(!b.isWarning));
}
