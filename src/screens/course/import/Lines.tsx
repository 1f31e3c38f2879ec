// The files and tracks that fill no leg, each with its reason, and the picker that gives any of them a leg.
import { useTranslation } from 'react-i18next';
import { limits } from '@shared/limits';
import { ListGroup, ListRow, PickerSheet, Tag } from '@/components/ui';
import { type Match, moveMatch } from '@/domain/course/map/readMaps';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { i18n } from '@/i18n';
import { getRejectionText } from '@/i18n/importProblems';
import type { CourseImport } from './useCourseImport';

export const getLineName = ({ line, legNumber }: Match): string =>
  line
    ? line.name || i18n.t('imports.map.track', { number: line.trackNumber ?? 1 })
    : i18n.t('course.leg', { number: legNumber ?? 1 });

export function UnusedLines({ matches, onEdit }: { matches: Match[]; onEdit(match: Match): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  // The other versions of a leg are listed by the question about it.
  const unused = matches.filter(
    ({ legNumber, outcome, exclusion }) =>
      'cause' in outcome || (legNumber === null && exclusion !== 'notChosen'),
  );
  if (unused.length === 0) return null;

  function getReason({ exclusion, outcome }: Match): string | undefined {
    if ('cause' in outcome && exclusion !== 'overview' && exclusion !== 'vanRoute')
      return getRejectionText(outcome, format);
    return exclusion && t(`imports.map.exclusion.${exclusion}`);
  }

  return (
    <ListGroup>
      {unused.map((match) => (
        <ListRow
          key={match.line?.id ?? `leg ${match.legNumber}`}
          tone={match.legNumber === null ? undefined : 'error'}
          title={getLineName(match)}
          detail={getReason(match)}
          right={<Tag label={t('imports.map.leftOut')} tone={match.legNumber === null ? 'faint' : 'error'} />}
          onPress={match.line ? () => onEdit(match) : undefined}
        />
      ))}
    </ListGroup>
  );
}

export function LegPicker({ state, match, onClose }: { state: CourseImport; match: Match; onClose(): void }) {
  const { t } = useTranslation();
  const matches = state.reading.map?.matches ?? [];
  const namesByLeg = new Map(matches.map((each) => [each.legNumber, getLineName(each)]));
  const nextNumber = Math.max(...matches.map(({ legNumber }) => legNumber ?? 0)) + 1;
  const legCount = Math.min(limits.legs, Math.max(useTeam().legs.length, nextNumber));
  const legOptions = Array.from({ length: legCount }, (_, index) => ({
    value: index + 1,
    label: t('course.leg', { number: index + 1 }),
    detail: namesByLeg.get(index + 1),
  }));
  return (
    <PickerSheet<number | null>
      title={t('imports.map.whichLeg', { name: getLineName(match) })}
      options={[{ value: null, label: t('imports.map.leaveOut') }, ...legOptions]}
      value={match.legNumber}
      onPick={(legNumber) => state.addAnswers(moveMatch(matches, match, legNumber, state.answers))}
      onClose={onClose}
    />
  );
}
