// The open team, as screens read and change it.
import { useStore } from 'zustand';
import { can, type Capability } from '@/domain/roles';
import { useStores } from './useStores';

export const useTeam = () => useStore(useStores().team, (state) => state.team);

export const useMe = () => useStore(useStores().team, (state) => state.me);

export const useCan = (capability: Capability) =>
  useStore(useStores().team, ({ me }) => can(me.role, capability));

export const useIsPractice = () => useStore(useStores().team, (state) => state.isPractice);

export const useSave = () => useStore(useStores().team, (state) => state.save);
