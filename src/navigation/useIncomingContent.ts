// Opens the Text update screen for a link or text from another app, and the Import screen for files.
import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useStores } from '@/hooks/useStores';
import { i18n } from '@/i18n';
import { type IncomingContent, subscribeToIncomingContent } from '@/services/device/incoming';
import { hasUpdateLink } from '@/sync/update';
import type { Routes } from './routes';

/** Content that arrives while no team is open waits for one. Call the result whenever the navigator's state changes. */
export function useIncomingContent(navigator: NavigationContainerRefWithCurrent<Routes>): () => void {
  const { team, notices, diagnostics } = useStores();
  const pendingContent = useRef<IncomingContent | null>(null);

  const openPendingContent = useCallback(() => {
    const content = pendingContent.current;
    if (!content || !navigator.isReady() || !navigator.getRootState()?.routeNames.includes('Tabs')) return;
    pendingContent.current = null;
    if (content.kind === 'files') navigator.navigate('ImportCourse', { files: content.files });
    else navigator.navigate('TextUpdate', { link: content.text });
  }, [navigator]);

  useEffect(
    () =>
      subscribeToIncomingContent((content) => {
        if (content.kind === 'link' && !hasUpdateLink(content.text)) return;
        diagnostics.logEvent('incoming.received', { kind: content.kind });
        pendingContent.current = content;
        if (!team.getState().replica) {
          const text = i18n.t(content.kind === 'files' ? 'common.openTeamToImport' : 'updates.openTeamFirst');
          notices.getState().show({ text });
        }
        openPendingContent();
      }),
    [diagnostics, notices, openPendingContent, team],
  );

  return openPendingContent;
}
