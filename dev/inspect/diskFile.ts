import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { createFormat } from '@/i18n/format';
import { refusalText } from '@/i18n/importProblems';
import type { PickedFile } from '@/lib/files';

export const diskFile = (path: string): PickedFile => ({
  name: basename(path),
  sizeBytes: statSync(path).size,
  read: () => readFile(path),
});

export const refused = (refusal: Parameters<typeof refusalText>[0]) => [
  { error: refusalText(refusal, createFormat('metric', 'UTC')) },
];
