import { useTranslation } from 'react-i18next';
import { CourseTotals } from '@/components/course/CourseTotals';
import { Fact } from '@/components/ui';
import type { ImportedLeg } from '@/domain/course/importLegs';
import { useTeam } from '@/hooks/useTeam';

/** The totals, which show a wrong unit at a glance, and what the import would overwrite. */
export function ImportSummary({ legs }: { legs: readonly ImportedLeg[] }) {
  const { t } = useTranslation();
  const team = useTeam();
  const count = legs.filter(({ number }) => team.legs[number - 1]?.distanceKm).length;
  return (
    <>
      <CourseTotals legs={legs} />
      {count > 0 && <Fact icon="swap-horizontal" tone="warning" text={t('imports.replaces', { count })} />}
    </>
  );
}
