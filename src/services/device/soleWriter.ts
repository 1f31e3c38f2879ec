/** Resolves once no other copy of the app can write to storage. A phone only ever runs one. */
export const becomeSoleWriter = async (_onMustWait: () => void): Promise<void> => {};
