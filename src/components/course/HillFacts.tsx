import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';

/** Gain and loss, for a `Facts` row. A zero is omitted, because it can also mean that no figure was entered. */
export function HillFacts({ gainM, lossM }: Pick<Leg, 'gainM' | 'lossM'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {gainM > 0 && (
        <Fact icon="trending-up" text={t('course.card.gain', { height: format.height(gainM) })} />
      )}
      {lossM > 0 && (
        <Fact icon="trending-down" text={t('course.card.loss', { height: format.height(lossM) })} />
      )}
    </>
  );
}
