import { useStore } from 'zustand';
import { useStores } from './useStores';

export const useSettings = () => useStore(useStores().settings);
