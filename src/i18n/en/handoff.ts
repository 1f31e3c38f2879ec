export const handoff = {} as const;
