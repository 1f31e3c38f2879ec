// Asks for a suggested order, and explains the one that is shown.
import { useTranslation } from 'react-i18next';
import { Card, ChoiceTiles, Fact, Stack, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { describeWish } from '@/i18n/roster';
import type { SlotDetails } from '@/projection/runningOrder/slots';
import type { Goal, Suggestion } from '@/projection/runningOrder/suggest';
import type { WishResult } from '@/projection/runningOrder/wishes';

const MIN_NOTABLE_SEC = 30;

interface Props {
  suggestion: Suggestion | null;
  slots: readonly SlotDetails[];
  /** By slot index. */
  wishes: readonly (readonly WishResult[])[];
}

export function SuggestionCard({ onSuggest, ...props }: Props & { onSuggest(goal: Goal): void }) {
  const { t } = useTranslation();
  const { suggestion } = props;
  return (
    <Card raised gap="md" testID="suggestion">
      <Text role="heading" variant="subheading">
        {t('roster.suggest.title')}
      </Text>
      <ChoiceTiles<Goal>
        label={t('roster.suggest.title')}
        options={[
          { value: 'fair', icon: 'scale-balance', label: t('roster.suggest.fair.label') },
          { value: 'fastest', icon: 'flag-checkered', label: t('roster.suggest.fastest.label') },
        ]}
        value={suggestion?.goal}
        onChange={onSuggest}
      />
      <Text variant="small" tone="secondary">
        {t(suggestion ? `roster.suggest.${suggestion.goal}.method` : 'roster.suggest.hint')}
      </Text>
      {suggestion && <Outcome {...props} suggestion={suggestion} />}
    </Card>
  );
}

function Outcome({ suggestion, slots, wishes }: Props & { suggestion: Suggestion }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const { movedCount, savedSec, runningSecs, isOptimal } = suggestion;
  const results = slots.flatMap((slot, index) => (wishes[index] ?? []).map((wish) => ({ ...wish, slot })));
  const unmetWishes = results.filter(({ excess }) => excess > 0);
  const missingEffortCount = slots.filter(({ runner }) => !runner.fitness).length;
  const finishChange = Math.abs(savedSec) < MIN_NOTABLE_SEC ? 'same' : savedSec > 0 ? 'sooner' : 'later';
  const change =
    movedCount === 0
      ? t('roster.suggest.unchanged')
      : t(`roster.suggest.${finishChange}`, { moved: movedCount, span: format.span(savedSec) });
  const range = { from: format.span(Math.min(...runningSecs)), to: format.span(Math.max(...runningSecs)) };
  return (
    <Stack role="status" gap="sm">
      <Text variant="strong">{change}</Text>
      {missingEffortCount === 0 && <Fact icon="timer-outline" text={t('roster.suggest.range', range)} />}
      {results.length > 0 && (
        <Fact
          icon="heart-outline"
          text={t('roster.suggest.wishes', {
            met: results.length - unmetWishes.length,
            count: results.length,
          })}
        />
      )}
      {unmetWishes.map(({ kind, slot }) => (
        <Fact
          key={`${slot.runnerId} ${kind}`}
          icon="alert-outline"
          tone="warning"
          text={t(`roster.suggest.unmet.${kind}`, {
            name: format.name(slot.runner),
            wish: describeWish(team, slot.runner, kind, format),
            distance: format.distance(slot.distanceKm),
            gain: format.height(slot.gainM),
            loss: format.height(slot.lossM),
          })}
        />
      ))}
      {missingEffortCount > 0 && (
        <Fact icon="help-circle-outline" text={t('roster.suggest.assumed', { count: missingEffortCount })} />
      )}
      {!isOptimal && <Fact icon="information-outline" text={t('roster.suggest.approximate')} />}
    </Stack>
  );
}
