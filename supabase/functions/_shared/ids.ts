// Ids need no randomness: a change is "device.seq", and the rows that it creates are "device.seq.index".

/** The server signs as this device. A new team's phones are numbered from 1. */
export const SERVER_DEVICE = 0;

/** The id of the single row in the `team` and `race` tables. */
export const ONLY_ROW = '';

export interface ChangeNumber {
  device: number;
  seq: number;
}

export const changeId = ({ device, seq }: ChangeNumber): string => `${device}.${seq}`;

/** Stands for a row that the change being drafted creates. Signing turns it into `rowId(change, index)`. */
export const newRow = (index = 0): string => `+${index}`;

export const isNewRow = (id: string): boolean => id.startsWith('+');

export const rowId = (change: ChangeNumber, index = 0): string => `${changeId(change)}.${index}`;

export const isCreatedBy = (id: string, change: ChangeNumber): boolean =>
  id.startsWith(`${changeId(change)}.`);

/** The change that an id names, or that created the row which it names. */
export function getOrigin(id: string): ChangeNumber {
  const [device = NaN, seq = NaN] = id.split('.').map(Number);
  return { device, seq };
}
