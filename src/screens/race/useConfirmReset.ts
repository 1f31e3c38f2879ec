import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';

/** Asks before the practice race is put back to how it began. */
export function useConfirmReset() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('practice.reset.question'),
      text: t('practice.reset.text'),
      confirmLabel: t('practice.reset.confirm'),
      destructive: true,
    });
}
