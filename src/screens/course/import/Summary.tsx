// The totals, which show a wrong unit at a glance, and everything that the import assumed or would overwrite.
import { useTranslation } from 'react-i18next';
import { CourseTotals } from '@/components/course/CourseTotals';
import { Fact, ListGroup, Section, SwitchRow } from '@/components/ui';
import { type ImportOptions, listLeftOverLegs, listMovedExchanges } from '@/domain/course/importLegs';
import type { CourseReading } from '@/domain/course/readCourse';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { describeNumbers } from '@/i18n/importProblems';
import { listRemarks } from './remarks';

interface Props {
  reading: CourseReading;
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

export function Summary({ reading, options, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const { legs } = reading;
  const leftOverCount = listLeftOverLegs(team, legs).length;
  const movedNumbers = listMovedExchanges(team, legs).map(({ number }) => number);
  return (
    <Section title={t('imports.preview.title')}>
      {legs.some(({ distanceKm }) => distanceKm) && <CourseTotals legs={legs} />}
      {listRemarks(reading, team, format).map(({ text, isWarning }) => (
        <Fact
          key={text}
          icon={isWarning ? 'alert-outline' : 'information-outline'}
          tone={isWarning ? 'warning' : undefined}
          text={text}
        />
      ))}
      {leftOverCount + movedNumbers.length > 0 && (
        <ListGroup>
          {movedNumbers.length > 0 && (
            <SwitchRow
              title={t('imports.preview.clearMoved')}
              detail={t('imports.preview.moved', describeNumbers(movedNumbers, format))}
              value={!options.keepsExchangeValues}
              onChange={(clearsValues) => onChange({ keepsExchangeValues: !clearsValues })}
            />
          )}
          {leftOverCount > 0 && (
            <SwitchRow
              title={t('imports.preview.removeLeftOver', {
                count: leftOverCount,
                from: legs.length + 1,
                to: team.legs.length,
              })}
              detail={t('imports.preview.leftOver')}
              value={!!options.removesLeftOver}
              onChange={(removesLeftOver) => onChange({ removesLeftOver })}
            />
          )}
        </ListGroup>
      )}
    </Section>
  );
}
