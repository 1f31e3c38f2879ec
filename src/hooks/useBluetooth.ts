import { useStore } from 'zustand';
import { getCondition } from '@/store/bluetooth/condition';
import { useStores } from './useStores';

export const useBluetooth = () => useStore(useStores().bluetooth);

export const useBluetoothCondition = () => useStore(useStores().bluetooth, getCondition);
