import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Segmented } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { type DayPeriod, parseClock, setDayPeriod } from '@/lib/duration';
import { findNearestInstant, toWallTime } from '@/lib/time';
import { maskClock } from './masks';
import { TypedField, type TypedFieldProps } from './TypedFields';
import { type Notation, useBoundField } from './useBoundField';

const PERIOD_OPTIONS = (['am', 'pm'] as const).map((period) => ({ value: period, label: period }));

/**
 * A time on the race's clock, held as the matching instant nearest to `reference`. On a 12-hour clock that also
 * selects am or pm, which a control overrides because the number pad has no letters.
 */
export function FormClock<Values extends FieldValues, Output>({
  reference,
  omitsSeconds,
  ...input
}: TypedFieldProps<Values, Output> & { reference: number; omitsSeconds?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clockFormat, timeZone } = format;
  const { value, onChange } = useBoundField(input);
  const [selectedPeriod, setSelectedPeriod] = useState<DayPeriod>();
  const { period } = format.clockParts(value || reference);

  const notation: Notation = {
    mask: maskClock,
    help: t(`forms.clock.${clockFormat}`),
    write: (at) => format.clockParts(at, { seconds: !omitsSeconds }).digits,
    read(text) {
      const parsed = parseClock(text, clockFormat);
      const isAmbiguous = parsed.length > 1;
      const secondsOfDay =
        isAmbiguous && selectedPeriod ? parsed.map((second) => setDayPeriod(second, selectedPeriod)) : parsed;
      return parsed.length === 0 ? null : findNearestInstant(secondsOfDay, reference, timeZone);
    },
  };

  function selectPeriod(nextPeriod: DayPeriod) {
    setSelectedPeriod(nextPeriod);
    if (!value) return;
    const secondOfDay = setDayPeriod(toWallTime(value, timeZone).secondOfDay, nextPeriod);
    onChange(findNearestInstant([secondOfDay], reference, timeZone));
  }

  return (
    <TypedField
      notation={notation}
      inputMode="numeric"
      placeholder={t(`forms.clockShape.${clockFormat}`)}
      suffix={format.weekday(value || reference)}
      accessory={
        period !== '' && (
          <Segmented
            label={t('forms.dayPeriod')}
            options={PERIOD_OPTIONS}
            value={value ? period : (selectedPeriod ?? period)}
            onChange={selectPeriod}
            style={styles.period}
          />
        )
      }
      {...input}
    />
  );
}

const styles = StyleSheet.create({ period: { flexGrow: 1, minWidth: 120 } });
