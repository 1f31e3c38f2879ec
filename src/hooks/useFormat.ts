import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createFormat, type Format } from '@/i18n/format';
import { getClockFormat } from '@/store/settingsStore';
import { useStores } from './useStores';

/** Formats in the user's units and clock format, and the open race's time zone, unless another zone is given. */
export function useFormat(timeZone?: string): Format {
  const stores = useStores();
  const units = useStore(stores.settings, (state) => state.units);
  const clockFormat = useStore(stores.settings, getClockFormat);
  const zone = useStore(stores.team, (state) => timeZone ?? state.team.race.timeZone);
  return useMemo(() => createFormat(units, zone, clockFormat), [units, zone, clockFormat]);
}
