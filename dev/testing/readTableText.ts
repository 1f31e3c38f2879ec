import { readTable } from '@/domain/course/table/readTable';
import { readSheet } from '@/domain/course/table/sheet';
import type { Answers, TableReading } from '@/domain/course/table/types';

/** Both steps of the table reader, as the preview takes them. */
export function readTableText(text: string, answers?: Answers): Partial<TableReading> {
  const sheet = readSheet(text);
  return 'cause' in sheet ? { refusal: sheet, questions: [], legs: [] } : readTable(sheet, answers);
}
