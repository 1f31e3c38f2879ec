import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen, EmptyState } from '@/components/ui';
import { useCan } from '@/hooks/useTeam';

/** Only a captain is led to an editor, but the role can be taken away while one is open. */
export function captainOnly<Props extends object>(Editor: ComponentType<Props>) {
  function Guarded(props: Props) {
    const { t } = useTranslation();
    return useCan('editCourse') ? (
      <Editor {...props} />
    ) : (
      <DetailScreen exit="close" title={t('course.title')}>
        <EmptyState
          icon="lock-outline"
          title={t('course.captainOnly.title')}
          text={t('course.captainOnly.text')}
        />
      </DetailScreen>
    );
  }
  return { screen: Guarded, options: { animation: 'slide_from_bottom' } } as const;
}
