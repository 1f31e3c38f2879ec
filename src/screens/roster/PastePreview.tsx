import { useTranslation } from 'react-i18next';
import { limits } from '@shared/limits';
import { Banner, IconDisc, ListGroup, ListRow, Section, Tag, TextDisc } from '@/components/ui';
import type { EffortRefusal, ListedRunner, RunnerList } from '@/domain/runnerList';
import { useFormat } from '@/hooks/useFormat';
import { effortProblemText } from '@/i18n/effort';
import { dotted, effortText } from '@/i18n/roster';

export function PastePreview({ runners, leftOut, today }: RunnerList & { today: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const refusedCount = runners.filter(({ refusal }) => refusal && refusal !== 'noUnits').length;

  function causeOf(refusal: EffortRefusal): string {
    switch (refusal) {
      case 'distance':
      case 'tooFast':
      case 'tooSlow':
      case 'future':
        return effortProblemText(refusal, format);
      default:
        return t(`runnerList.refusal.${refusal}`);
    }
  }

  const detailOf = ({ row, van, effort, refusal }: ListedRunner) =>
    refusal
      ? t('runnerList.row', { row, cause: causeOf(refusal) })
      : dotted(
          van && format.van(van),
          effort ? effortText(effort, format) : t('roster.noEffort'),
          effort && effort.runDate !== today && format.day(effort.runDate),
        );

  const leftOutLines = leftOut.map(({ row, cause }) =>
    t('runnerList.row', { row, cause: t(`runnerList.cause.${cause}`, limits) }),
  );

  return (
    <>
      {leftOut.length > 0 && <Banner title={t('runnerList.leftOut')} text={leftOutLines.join('\n')} />}
      {refusedCount > 0 && <Banner tone="warning" text={t('runnerList.refused', { count: refusedCount })} />}
      {runners.length > 0 && (
        <Section title={t('runnerList.preview', { count: runners.length })}>
          <ListGroup>
            {runners.map((runner, index) => (
              <ListRow
                key={runner.name}
                tone={runner.refusal ? 'error' : undefined}
                left={
                  runner.refusal ? (
                    <IconDisc icon="alert-outline" tone="error" size={36} />
                  ) : (
                    <TextDisc text={`${index + 1}`} size={36} />
                  )
                }
                title={runner.member?.name || runner.name}
                detail={detailOf(runner)}
                right={runner.member && <Tag label={t('runnerList.known')} tone="info" />}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
