// Asks when something that was due at one time really happened.
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormClock, useSchemaForm } from '@/components/forms';
import { FilterChips } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { MINUTE_MS } from '@/lib/time';
import { IncidentFrame, type IncidentFrameProps } from './IncidentFrame';

interface Props {
  incident: 'Hold' | 'LateStart';
  dueAt: number | null;
  /** The time that is set already. The suggested delays are added to it, or without one to `dueAt`. */
  setAt: number | null;
  delaysMin: readonly number[];
  adjustment(at: number): Pick<IncidentFrameProps, 'patches' | 'problem' | 'doneText'>;
  /** Renders the fields below the time input. Called only once `at` has a value. */
  renderExtraFields?(at: number): ReactNode;
  children?: ReactNode;
}

export function DelayForm({
  incident,
  dueAt,
  setAt,
  delaysMin,
  adjustment,
  renderExtraFields,
  children,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useStores();
  const { control, setValue, handleSubmit, formState } = useSchemaForm(z.object({ at: z.number() }), {
    at: setAt ?? undefined,
  });
  const at = useWatch({ control, name: 'at' });
  const baseAt = setAt ?? dueAt;
  const delays = delaysMin.flatMap((minutes) =>
    baseAt
      ? {
          label: t('incidents.delay', { span: format.span(minutes * 60) }),
          value: baseAt + minutes * MINUTE_MS,
        }
      : [],
  );
  return (
    <IncidentFrame
      incident={incident}
      intro={t(`incidents.${incident}.intro`)}
      form={{ handleSubmit, isDirty: formState.isDirty }}
      {...(at ? adjustment(at) : { patches: [], doneText: '' })}
    >
      {children}
      <FormClock
        control={control}
        name="at"
        reference={baseAt ?? clock.now()}
        label={t(`incidents.${incident}.field`)}
        hint={t(`incidents.${incident}.hint`, { time: format.clock(dueAt, { weekday: true }) })}
      />
      <FilterChips<number | 'now'>
        label={t('incidents.suggestions')}
        options={[{ label: t('incidents.now'), value: 'now' }, ...delays]}
        value={at}
        onChange={(value) => setValue('at', value === 'now' ? clock.now() : value, { shouldValidate: true })}
      />
      {!!at && renderExtraFields?.(at)}
    </IncidentFrame>
  );
}
