// How each row of a pasted list was read. A row opens in place to be corrected.
import { useTranslation } from 'react-i18next';
import { limits } from '@shared/limits';
import {
  Banner,
  Icon,
  IconDisc,
  ListGroup,
  ListRow,
  Section,
  Stack,
  SwitchRow,
  Tag,
  Text,
  TextDisc,
} from '@/components/ui';
import type { Correction, EffortRejection, LeftOutRow, ListedRunner, RunnerList } from '@/domain/runnerList';
import { useFormat } from '@/hooks/useFormat';
import { i18n } from '@/i18n';
import { describeEffortError } from '@/i18n/effort';
import type { Format } from '@/i18n/format';
import { describeNumbers } from '@/i18n/importProblems';
import { joinWithDots, describeEffort } from '@/i18n/roster';
import { addTo } from '@/lib/collections';
import { PasteRowEditor } from './PasteRowEditor';

interface Props {
  list: RunnerList;
  today: string;
  /** The key of the runner whose row is open. */
  editedKey: string | undefined;
  onEdit(key: string | undefined): void;
  onCorrect(key: string, correction: Correction): void;
}

/** "12 runners and 2 drivers". */
export function describeHeadcount(people: readonly ListedRunner[], format: Format): string {
  const driverCount = people.filter(({ isDriver }) => isDriver).length;
  const counts = [
    ['preview', people.length - driverCount],
    ['drivers', driverCount],
  ] as const;
  return format.list(
    counts.flatMap(([key, count]) => (count > 0 ? i18n.t(`runnerList.${key}`, { count }) : [])),
  );
}

/** Null if there is no rejection, or if the effort only awaits an answer. */
function getRejectionText(rejection: EffortRejection | null, format: Format): string | null {
  switch (rejection) {
    case null:
    case 'bareValues':
    case 'decimals':
    case 'distanceKm':
    case 'units':
      return null;
    case 'distance':
    case 'tooFast':
    case 'tooSlow':
    case 'future':
      return describeEffortError(rejection, format);
    default:
      return i18n.t(`runnerList.rejection.${rejection}`);
  }
}

function describeLeftOut(leftOut: readonly LeftOutRow[], format: Format): string {
  const rowsByCause = new Map<LeftOutRow['cause'], number[]>();
  for (const { row, cause } of leftOut) addTo(rowsByCause, cause, row);
  return [...rowsByCause]
    .map(([cause, rows]) =>
      i18n.t('runnerList.rows', {
        ...describeNumbers(rows, format),
        cause: i18n.t(`runnerList.cause.${cause}`, limits),
      }),
    )
    .join('\n');
}

function RunnerRow({
  runner,
  slot,
  today,
  onPress,
}: {
  runner: ListedRunner;
  slot: number;
  today: string;
  onPress?(): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { row, name, member, namesake, van, effort, rejection, isDriver, phone, note } = runner;
  const cause = getRejectionText(rejection, format);
  const noEffortText = t(
    rejection ? 'runnerList.awaitsAnswer' : isDriver ? 'roster.driver' : 'roster.noEffort',
  );
  const summary = cause
    ? t('runnerList.row', { row, cause })
    : joinWithDots(
        van && format.van(van),
        effort ? describeEffort(effort, format) : noEffortText,
        effort && effort.runDate !== today && format.day(effort.runDate),
      );
  const disc = isDriver ? (
    <IconDisc icon="steering" tone="accent" size={36} />
  ) : (
    <TextDisc text={`${slot}`} size={36} />
  );
  return (
    <ListRow
      tone={cause ? 'error' : undefined}
      left={cause ? <IconDisc icon="alert-outline" tone="error" size={36} /> : disc}
      title={name}
      detail={[summary, joinWithDots(phone, note)].filter(Boolean).join('\n')}
      right={
        member && !namesake ? (
          <Tag label={t('runnerList.known')} tone="info" />
        ) : (
          <Icon name="pencil-outline" tone="faint" />
        )
      }
      onPress={onPress}
    />
  );
}

export function PastePreview({ list: { runners, leftOut }, today, editedKey, onEdit, onCorrect }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const rejectedCount = runners.filter(({ rejection }) => getRejectionText(rejection, format)).length;
  const runningOrder = runners.filter(({ isDriver }) => !isDriver);

  function renderRunner(runner: ListedRunner) {
    const { key, name, member, namesake } = runner;
    if (key === editedKey) {
      return (
        <PasteRowEditor
          key={key}
          runner={runner}
          otherNames={runners.filter((other) => other !== runner).map((other) => other.name)}
          today={today}
          onSave={(correction) => onCorrect(key, correction)}
          onClose={() => onEdit(undefined)}
        />
      );
    }
    return (
      <Stack key={key} gap="none">
        <RunnerRow
          runner={runner}
          slot={runningOrder.indexOf(runner) + 1}
          today={today}
          onPress={editedKey ? undefined : () => onEdit(key)}
        />
        {namesake && (
          <SwitchRow
            icon="account-question-outline"
            tone="info"
            title={t('runnerList.samePerson', { name, member: namesake.name })}
            detail={t(member ? 'runnerList.samePersonYes' : 'runnerList.samePersonNo')}
            value={!!member}
            onChange={(isSame) => onCorrect(key, { isNewPerson: !isSame })}
          />
        )}
      </Stack>
    );
  }

  return (
    <>
      {leftOut.length > 0 && (
        <Banner title={t('runnerList.leftOut')} text={describeLeftOut(leftOut, format)} />
      )}
      {rejectedCount > 0 && (
        <Banner tone="warning" text={t('runnerList.rejected', { count: rejectedCount })} />
      )}
      {runners.length === 0 ? (
        <Banner tone="warning" text={t('runnerList.noRunners')} />
      ) : (
        <Section title={describeHeadcount(runners, format)}>
          <Text tone="secondary">{t('runnerList.previewHint')}</Text>
          <ListGroup>{runners.map(renderRunner)}</ListGroup>
        </Section>
      )}
    </>
  );
}
