// Files as the core sees them, wherever they come from or go to.

export interface PickedFile {
  name: string;
  /** Known before anything is read, so that an oversize file costs nothing. */
  sizeBytes: number;
  read(): Promise<Uint8Array>;
}

/** A file that another app handed over. It is serialisable, so that it can be a route parameter. */
export interface SharedFile {
  name: string;
  uri: string;
}

export const fileTypes = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

export type FileType = keyof typeof fileTypes;

/** From a title that a user typed, which may hold anything, to a name that every file system takes. */
export function fileName(title: string, type: FileType): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['Legwork'];
  return `${[...words.join('-')].slice(0, 60).join('')}.${type}`;
}
