import { useStore } from 'zustand';
import { useStores } from './useStores';

export const useAlarms = () => useStore(useStores().alarms);
