// An exchange's closing time: typed as a time of day, with a choice of day in case the inferred one is wrong.
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormClock } from '@/components/forms';
import { Segmented, Stack } from '@/components/ui';
import type { Team } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { getRaceStartAt } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { DAY_MS, findNearestInstant, HOUR_MS, MINUTE_MS, toWallTime } from '@/lib/time';
import { projectTeam } from '@/projection';

/** Exchanges close some hours after a team passes, so a typed time is read as the one nearest to that. */
const USUAL_MARGIN_MS = 4 * HOUR_MS;
/** Stands in for each leg while the plan has a gap. */
const USUAL_LEG_MS = 50 * MINUTE_MS;

function getReferenceAt(team: Team, exchangeNumber: number): number {
  const arrivalAt =
    projectTeam(team).legs[exchangeNumber - 1]?.likely?.at ??
    getRaceStartAt(team) + exchangeNumber * USUAL_LEG_MS;
  return getExchange(team, exchangeNumber).closesAt ?? arrivalAt + USUAL_MARGIN_MS;
}

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  exchangeNumber: number;
}

export function ClosingTimeField<Values extends FieldValues, Output>({
  exchangeNumber,
  ...binding
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { timeZone, weekday } = useFormat();
  const referenceAt = getReferenceAt(useClampedTeam(), exchangeNumber);
  const { value, onChange } = useController(binding).field;

  function createDayOption(dayOffset: number) {
    const { secondOfDay } = toWallTime(value, timeZone);
    const at = findNearestInstant([secondOfDay], referenceAt + dayOffset * DAY_MS, timeZone);
    return { value: at, label: weekday(at) };
  }

  return (
    <Stack gap="sm">
      <FormClock
        {...binding}
        omitsSeconds
        reference={referenceAt}
        label={t('closing.field.label')}
        hint={value ? undefined : t('closing.field.hint')}
      />
      {!!value && (
        <Segmented
          label={t('closing.field.day')}
          options={[-1, 0, 1].map(createDayOption)}
          value={value}
          onChange={onChange}
        />
      )}
    </Stack>
  );
}
