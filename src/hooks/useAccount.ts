export const useIsSignedIn = (): boolean => false;
