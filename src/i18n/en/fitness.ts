export const fitness = {} as const;
