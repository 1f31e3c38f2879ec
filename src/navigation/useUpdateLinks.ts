// Opens the Text update screen for a link from a teammate's message.
import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useStores } from '@/hooks/useStores';
import { hasUpdateLink } from '@/sync/update';
import type { Routes } from './routes';

/** A link that comes while no team is open waits for one. Call the result whenever the navigator changes. */
export function useUpdateLinks(navigator: NavigationContainerRefWithCurrent<Routes>): () => void {
  const { t } = useTranslation();
  const { team, notices } = useStores();
  const waiting = useRef<string | null>(null);

  const deliver = useCallback(() => {
    const link = waiting.current;
    if (!link || !navigator.isReady() || !navigator.getRootState()?.routeNames.includes('TextUpdate')) return;
    waiting.current = null;
    navigator.navigate('TextUpdate', { link });
  }, [navigator]);

  useEffect(() => {
    function open(link: string | null): void {
      if (!link || !hasUpdateLink(link)) return;
      waiting.current = link;
      if (!team.getState().replica) notices.getState().show({ text: t('updates.openTeamFirst') });
      deliver();
    }
    void Linking.getInitialURL().then(open);
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  }, [deliver, notices, t, team]);

  return deliver;
}
