// What every adjustment has: its questions, a preview of its effect, and one button that applies it with an undo.
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Unavailable } from '@/components/roster/Unavailable';
import { Banner, Button, DetailScreen, EmptyState, Text, useDiscardGuard } from '@/components/ui';
import type { Leg, Patch } from '@/domain/entities';
import { useCan, useSave, useTeam } from '@/hooks/useTeam';
import { catalogue, type Incident } from './catalogue';
import { EffectPreview } from './EffectPreview';
import { runWithFrozenTeam, useIsSaving } from './useIncidentTeam';

export interface IncidentFrameProps {
  incident: Incident;
  title?: string;
  subtitle?: string;
  intro?: string;
  /** Empty while there is nothing to apply. */
  patches: readonly Patch[];
  /** Why the patches cannot be applied. It takes the preview's place. */
  problem?: string | null;
  doneText: string;
  /** Where something is typed: it is checked first, and not lost without a question. */
  form?: { isDirty: boolean; handleSubmit(apply: () => Promise<void>): () => Promise<unknown> };
  /** Lets the user choose another runner for a leg in the preview. */
  onPressLeg?(leg: Leg): void;
  /** In place of returning to the tabs. */
  onDone?(): void;
  children: ReactNode;
}

export function IncidentFrame(props: IncidentFrameProps) {
  const { incident, title, subtitle, intro, patches, problem, doneText, form, onPressLeg, onDone } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const save = useSave();
  const isAllowed = useCan(catalogue[incident].needs);
  const unguarded = useDiscardGuard(!!form?.isDirty);
  const isSaving = useIsSaving();
  const heading = title ?? t(`incidents.${incident}.title`);
  if (!isAllowed) return <Unavailable title={heading} lost="role" />;

  const leave = onDone ?? (() => navigation.dispatch(StackActions.popToTop()));
  const apply = () =>
    runWithFrozenTeam(team, () => unguarded(async () => (await save(patches, doneText)) && leave()));

  const confirm = (
    <Button
      size="large"
      haptic="commit"
      label={t(`incidents.${incident}.confirm`)}
      loading={isSaving}
      disabled={!!problem || (!form && patches.length === 0)}
      onPress={form?.handleSubmit(apply) ?? apply}
    />
  );

  return (
    <DetailScreen title={heading} subtitle={subtitle} footer={confirm}>
      {!!intro && <Text tone="secondary">{intro}</Text>}
      {props.children}
      {!!problem && <Banner tone="error" text={problem} />}
      {!problem && patches.length > 0 && <EffectPreview patches={patches} onPressLeg={onPressLeg} />}
    </DetailScreen>
  );
}

export function EmptyIncident({
  title,
  lacking,
}: {
  title: string;
  lacking: 'course' | 'legsToRun' | 'finished';
}) {
  const { t } = useTranslation();
  return (
    <DetailScreen title={title}>
      <EmptyState
        icon="lifebuoy"
        title={t(`incidents.nothing.${lacking}.title`)}
        text={t(`incidents.nothing.${lacking}.text`)}
      />
    </DetailScreen>
  );
}
