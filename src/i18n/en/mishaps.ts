export const mishaps = {} as const;
