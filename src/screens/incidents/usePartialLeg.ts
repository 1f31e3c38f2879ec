// How far a runner got on the leg where they dropped out: as typed, or else as estimated from the clock.
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSchemaForm } from '@/components/forms';
import type { Leg } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { roundTo } from '@/lib/number';
import type { RacePosition } from '@/raceDay';

/** Used once the leg should be over, when the clock says nothing about where the runner stopped. */
const DEFAULT_PROGRESS = 0.5;

export function usePartialLeg(leg: Leg | undefined, position: RacePosition | null) {
  const { t } = useTranslation();
  const format = useFormat();
  const legKm = leg?.distanceKm ?? 0;
  const message = t('incidents.RunnerOut.distanceBounds', { total: format.distance(legKm) });
  const schema = z.object({ distanceKm: z.number().min(0, message).max(legKm, message).nullable() });
  const form = useSchemaForm(schema, { distanceKm: null });
  const typedKm = schema.safeParse(useWatch({ control: form.control })).data?.distanceKm;
  const isOnLeg = position && position.current.leg.id === leg?.id && position.progress < 1;
  const estimatedKm = Math.floor(legKm * (isOnLeg ? position.progress : DEFAULT_PROGRESS) * 10) / 10;
  return { form, estimatedKm, distanceKm: roundTo(typedKm ?? estimatedKm, 3) };
}
