// Names the first leg that cannot be projected, and leads to the fix.
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useTeam } from '@/hooks/useTeam';
import { useGapFix } from './useGapFix';

export function useGapBanner(): ComponentProps<typeof Banner> | null {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const getFix = useGapFix();
  const [gap, ...later] = useProjection().gaps;
  if (!gap) return null;

  const fix = getFix(gap);
  const name = format.name(team.membersById.get(gap.runnerId ?? ''));
  const sentences = [
    t('race.gap.effect'),
    later.length > 0 && t('race.gap.later', { count: later.length }),
    !fix && t(`race.gap.${gap.cause}.ask`),
  ];
  return {
    tone: 'warning',
    title: t(`race.gap.${gap.cause}.title`, { number: gap.legNumber, name }),
    text: sentences.filter(Boolean).join(' '),
    action: fix && { label: t(`race.gap.${gap.cause}.fix`), onPress: fix },
  };
}

export function GapBanner() {
  const banner = useGapBanner();
  return banner && <Banner {...banner} />;
}
