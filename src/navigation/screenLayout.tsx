import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, useDeferredValue } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/hooks/useStores';
import { TeamContext } from '@/hooks/useTeam';

/** The screen in front shows each change at once. Those beneath it follow afterwards, and so never slow a tap. */
function TeamForScreen({ children }: PropsWithChildren) {
  const latest = useStore(useStores().team);
  const lagging = useDeferredValue(latest);
  return <TeamContext value={useIsFocused() ? latest : lagging}>{children}</TeamContext>;
}

export const screenLayout = ({ children }: PropsWithChildren) => <TeamForScreen>{children}</TeamForScreen>;
