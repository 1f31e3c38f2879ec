import { statSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Rejection } from '@/domain/course/rejection';
import { createFormat } from '@/i18n/format';
import { getRejectionText } from '@/i18n/importProblems';
import type { PickedFile } from '@/lib/files';

export const openDiskFile = (path: string): PickedFile => ({
  name: basename(path),
  sizeBytes: statSync(path).size,
  read: () => readFile(path),
});

export const toErrorResult = (rejection: Rejection) => ({
  error: getRejectionText(rejection, createFormat('metric', 'UTC')),
});
