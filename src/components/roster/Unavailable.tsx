import { useTranslation } from 'react-i18next';
import { DetailScreen, EmptyState } from '@/components/ui';

const icons = { member: 'account-off-outline', leg: 'map-marker-off-outline', role: 'lock-outline' } as const;

/** Stands in for a screen whose subject, or the right to use it, went with a change from another phone. */
export function Unavailable({ title, lost }: { title: string; lost: keyof typeof icons }) {
  const { t } = useTranslation();
  return (
    <DetailScreen title={title}>
      <EmptyState
        icon={icons[lost]}
        title={t(`roster.gone.${lost}.title`)}
        text={t(`roster.gone.${lost}.text`)}
      />
    </DetailScreen>
  );
}
