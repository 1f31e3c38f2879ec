// The kinds of value that a change can hold: how each is packed small, and checked as it is unpacked.
import { type ChangeNumber, isNewRow, rowId } from './ids.ts';
import { type Bounds, bounds } from './limits.ts';

export interface Origin extends ChangeNumber {
  createdAt: number;
}

export interface Field<T> {
  pack(value: T, origin: Origin): unknown;
  /** Throws if the value is not one that the field allows. */
  unpack(raw: unknown, origin: Origin): T;
}

export function assertValid(isValid: boolean, value: unknown): asserts isValid {
  if (!isValid)
    throw new RangeError('A change holds a value that its field does not allow', { cause: value });
}

/** True for a signed 32-bit integer that is not negative. */
export const isCount = (raw: unknown): raw is number =>
  typeof raw === 'number' && (raw | 0) === raw && raw >= 0;

export const isWithin = (value: number, { min, max }: Bounds): boolean => value >= min && value <= max;

function whole(raw: unknown): number {
  assertValid(typeof raw === 'number' && Number.isSafeInteger(raw), raw);
  return raw;
}

function within(value: number, range: Bounds): number {
  assertValid(isWithin(value, range), value);
  return value;
}

const verbatim = <T>(allows: (raw: unknown) => raw is T): Field<T> => ({
  pack: (value) => value,
  unpack(raw) {
    assertValid(allows(raw), raw);
    return raw;
  },
});

export const flag = verbatim((raw) => typeof raw === 'boolean');

export const publicKey = verbatim((raw): raw is Uint8Array => raw instanceof Uint8Array && raw.length === 32);

export const binary = verbatim((raw): raw is Uint8Array => raw instanceof Uint8Array);

export const textThat = (passes: (text: string) => boolean): Field<string> =>
  verbatim((raw): raw is string => typeof raw === 'string' && passes(raw));

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
export const text = (maxChars: number): Field<string> =>
  textThat((value) => value.length <= maxChars && !/[\0\ud800-\udfff]/u.test(value));

/** A calendar day that exists, as yyyy-mm-dd. */
export const day = textThat(
  (value) => /^[12]\d{3}-\d\d-\d\d$/.test(value) && !!new Date(value).toJSON()?.startsWith(value),
);

/** Travels as a whole number, which takes a third to a half of the room of a float. */
export function decimal({ min, max }: Bounds, places = 0): Field<number> {
  const scale = 10 ** places;
  return {
    pack: (value) => Math.round(value * scale),
    unpack(raw) {
      const value = Number.isSafeInteger(raw) ? (raw as number) / scale : NaN;
      assertValid(value >= min && value <= max, raw);
      return value;
    },
  };
}

/** Travels as its distance from the moment the change was made, so a tap's time takes one byte. */
export const instant: Field<number> = {
  pack: (value, { createdAt }) => Math.round(value) - createdAt,
  unpack: (raw, { createdAt }) => within(whole(raw) + createdAt, bounds.instant),
};

export const oneOf = <const T>(...values: T[]): Field<T> => ({
  pack: (value) => values.indexOf(value),
  unpack(raw) {
    const value = values[whole(raw)];
    assertValid(value !== undefined, raw);
    return value;
  },
});

export const listOf = <T>(item: Field<T>, maxLength: number): Field<readonly T[]> => ({
  pack: (values, origin) => values.map((value) => item.pack(value, origin)),
  unpack(raw, origin) {
    assertValid(Array.isArray(raw) && raw.length <= maxLength, raw);
    return raw.map((value) => item.unpack(value, origin));
  },
});

/** Rounds each item. Unlike `listOf`, it unpacks without a call for each item, which is slow on Hermes. */
export const int32List = ({ min, max }: Bounds, maxLength: number): Field<readonly number[]> => ({
  pack: (values) => values.map(Math.round),
  unpack(raw) {
    assertValid(Array.isArray(raw) && raw.length <= maxLength, raw);
    let isValid = true;
    for (const item of raw)
      isValid &&= typeof item === 'number' && (item | 0) === item && item >= min && item <= max;
    assertValid(isValid, raw);
    return raw;
  },
});

export const orNull = <T>(field: Field<T>): Field<T | null> => ({
  pack: (value, origin) => (value === null ? null : field.pack(value, origin)),
  unpack: (raw, origin) => (raw === null ? null : field.unpack(raw, origin)),
});

export const dottedId = (parts: number): Field<string> => ({
  pack: (id) => (id ? id.split('.').map(Number) : []),
  unpack(raw) {
    assertValid(Array.isArray(raw) && raw.length === parts && raw.every(isCount), raw);
    return raw.join('.');
  },
});

const existingRow = dottedId(3);

/** A row that the change itself creates travels as its index alone. */
export const row: Field<string> = {
  pack: (id, origin) => (isNewRow(id) ? Number(id) : existingRow.pack(id, origin)),
  // Nearly every patch has a row id, and `existingRow.unpack` takes twice as long on Hermes.
  unpack(raw, origin) {
    if (isCount(raw)) return rowId(origin, raw);
    assertValid(
      Array.isArray(raw) && raw.length === 3 && isCount(raw[0]) && isCount(raw[1]) && isCount(raw[2]),
      raw,
    );
    return `${raw[0]}.${raw[1]}.${raw[2]}`;
  },
};
