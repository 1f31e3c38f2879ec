import { useTranslation } from 'react-i18next';
import type { ShareOutcome } from '@/services/device/share';
import { useStores } from './useStores';

/** Returns a handler that shows a notice for an outcome which the user would otherwise not see. */
export function useShareFeedback() {
  const { t } = useTranslation();
  const { notices } = useStores();
  return (outcome: ShareOutcome): void => {
    if (outcome !== 'offered')
      notices.getState().show({ text: t(`share.${outcome}`), isProblem: outcome === 'failed' });
  };
}
