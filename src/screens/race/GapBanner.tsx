// Names the first leg that cannot be projected, and leads to the fix.
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useTeam } from '@/hooks/useTeam';
import { useGapFix } from './useGapFix';

export function GapBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const fixFor = useGapFix();
  const [gap, ...later] = useProjection().gaps;
  if (!gap) return null;

  const fix = fixFor(gap);
  const name = format.name(team.membersById.get(gap.runnerId ?? ''));
  const sentences = [
    t('race.gap.effect'),
    later.length > 0 && t('race.gap.later', { count: later.length }),
    !fix && t(`race.gap.${gap.cause}.ask`),
  ];
  return (
    <Banner
      tone="warning"
      title={t(`race.gap.${gap.cause}.title`, { number: gap.legNumber, name })}
      text={sentences.filter(Boolean).join(' ')}
      action={fix && { label: t(`race.gap.${gap.cause}.fix`), onPress: fix }}
    />
  );
}
