// The account and the server, as screens read them.
import { useStore } from 'zustand';
import { useStores } from './useStores';

/** By the identity kept on the phone. It stays true when the server ends a session, so the race stays open. */
export const useIsSignedIn = (): boolean =>
  useStore(useStores().account, ({ identity }) => identity !== null);

export const useAccount = () => useStore(useStores().account);

export const useAccountActions = () => useStores().accountActions;

export const useCloudStatus = () => useStore(useStores().cloudStatus);

export const useNeedsSignIn = () => useStore(useStores().cloudStatus, (status) => status.needsSignIn);

export const useForecastCredit = () => useStore(useStores().cloudStatus, (status) => status.forecastCredit);

/** What only the server can do for the open team. False means that it failed and the user has been told. */
export const useOnlineActions = () => useStores().online;
