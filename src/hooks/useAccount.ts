// The account and the server, as screens read them.
import { useStore } from 'zustand';
import { useStores } from './useStores';

export const useIsSignedIn = (): boolean => false;

export const useCloudStatus = () => useStore(useStores().cloudStatus);

export const useForecastCredit = () => useStore(useStores().cloudStatus, (status) => status.forecastCredit);

/** What only the server can do for the open team. False means that it failed and the user has been told. */
export const useOnlineActions = () => useStores().online;
