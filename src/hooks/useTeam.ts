// The open team, as screens read and change it.
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Member, Team } from '@/domain/entities';
import { can, type Capability } from '@/domain/roles';
import { attachClockSkews } from '@/raceDay/clockSkews';
import { useStores } from './useStores';

export const TeamContext = createContext<{ team: Team; me: Member } | null>(null);

function useView() {
  const view = use(TeamContext);
  if (!view) throw new Error('Only a screen can read the team');
  return view;
}

export function useTeam(): Team {
  const measuredSkews = useStore(useStores().clockSkews, (state) => state.measuredSkews);
  return attachClockSkews(useView().team, measuredSkews);
}

export const useMe = () => useView().me;

export const useCan = (capability: Capability) =>
  useStore(useStores().team, ({ me }) => can(me.role, capability));

export const useIsPractice = () => useStore(useStores().team, (state) => state.isPractice);

export const useSave = () => useStore(useStores().team, (state) => state.save);
