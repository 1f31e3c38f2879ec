// A lead types an exchange's time: as a correction, or as one heard by phone or radio.
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormClock, useSchemaForm } from '@/components/forms';
import {
  Card,
  FormScreen,
  LightStatusBar,
  ListGroup,
  ListRow,
  Section,
  Text,
  useConfirm,
} from '@/components/ui';
import { orderClash, recordPatch, recordsAt } from '@/domain/handoffs';
import { realHandoff, getPlannedStartAt } from '@/domain/race';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useStores } from '@/hooks/useStores';
import { useIsPractice, useSave, useTeam } from '@/hooks/useTeam';
import { describeRecordTime } from '@/i18n/describeRecordTime';
import { exchangeText } from '@/i18n/exchange';
import { ThemeScope } from '@/theme';
import type { HandoffRoutes } from '.';

/** Allows for a slow clock on this phone. */
const FURTHEST_AHEAD_MS = 15 * 60_000;

export function CorrectTimeScreen({ route }: { route: RouteProp<HandoffRoutes, 'CorrectTime'> }) {
  const form = <TimeForm {...route.params} />;
  if (!route.params.isOverRecorder) return form;
  // Eyes that are used to the recorder would be dazzled by a light page.
  return (
    <ThemeScope name="recorder">
      {form}
      <LightStatusBar />
    </ThemeScope>
  );
}

function TimeForm({ exchangeNumber, wasHeard, pressedAt }: HandoffRoutes['CorrectTime']) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useStores();
  const team = useTeam();
  const save = useSave();
  const format = useFormat();
  const confirm = useConfirm();
  const isPractice = useIsPractice();
  const { legs } = useProjection();
  const exchange = useExchangeText(exchangeNumber);
  const records = recordsAt(team, exchangeNumber);
  const exactly = (at: number) => format.clock(at, { seconds: true, weekday: true });
  // The projection picks the day, not the recorded time, which may be the work of a clock that is a day out.
  const [reference] = useState(
    () =>
      (exchangeNumber === 0 ? getPlannedStartAt(team.race) : legs[exchangeNumber - 1]?.bestArrivalAt) ??
      clock.now(),
  );

  function problemWith(at: number): string | null {
    if (wasHeard && records.some(({ kind }) => kind === 'tap' || kind === 'correction'))
      return t('handoff.correct.hasTap');
    const clash = orderClash(team, exchangeNumber, at);
    if (clash) {
      const words = { exchange: exchangeText(team, clash.exchangeNumber).short, time: exactly(clash.at) };
      return t(
        clash.exchangeNumber < exchangeNumber ? 'handoff.correct.mustFollow' : 'handoff.correct.mustPrecede',
        words,
      );
    }
    return null;
  }

  const time = z.number({ error: t('handoff.correct.unreadable') }).superRefine((at, context) => {
    const problem = problemWith(at);
    if (problem) context.addIssue(problem);
  });
  const form = useSchemaForm(z.object({ at: time }), {
    at: wasHeard
      ? undefined
      : (realHandoff(team, exchangeNumber)?.at ?? pressedAt ?? team.handoffs[exchangeNumber]?.at),
  });
  const typed = useWatch({ control: form.control, name: 'at' });

  const submit = form.handleSubmit(async ({ at }) => {
    // A rehearsal may run ahead of the clock.
    const isAhead = !isPractice && at > clock.now() + FURTHEST_AHEAD_MS;
    const question = {
      title: t('handoff.correct.future.title', { time: exactly(at) }),
      text: t('handoff.correct.future.text'),
    };
    if (isAhead && !(await confirm({ ...question, confirmLabel: t('handoff.correct.future.confirm') })))
      return;
    const patch = recordPatch(team, exchangeNumber, at, wasHeard ? 'heard' : 'correction');
    if (await save([patch], t('handoff.correct.saved', { exchange: exchange.short, time: exactly(at) })))
      navigation.goBack();
  });

  return (
    <FormScreen
      title={t(wasHeard ? 'handoff.correct.heardTitle' : 'handoff.correct.title')}
      isDirty={form.formState.isDirty}
      onSave={submit}
    >
      <Card gap="xs">
        <Text variant="subheading">{exchange.title}</Text>
        <Text tone="secondary">{[exchange.place, exchange.runners].filter(Boolean).join(' · ')}</Text>
      </Card>
      <FormClock
        control={form.control}
        name="at"
        label={t('handoff.correct.field')}
        reference={reference}
        hint={typed ? t('handoff.correct.falls', { time: exactly(typed) }) : t('handoff.correct.hint')}
        autoFocus
        selectTextOnFocus
      />
      <Text variant="small" tone="secondary">
        {t(wasHeard ? 'updates.heard.text' : 'handoff.correct.explain')}
      </Text>
      {records.length > 0 && (
        <Section title={t('handoff.correct.records')}>
          <ListGroup>
            {records.map((record) => (
              <ListRow
                key={record.id}
                icon="timer-outline"
                title={describeRecordTime(record, team, format)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </FormScreen>
  );
}
