// The table being imported: where it came from, what the user has answered, and how it reads.
import { useMemo, useState } from 'react';
import { fileLimitsMB, type FileRefusal, readBytes } from '@/domain/course/fileBytes';
import { decodeTable, type Encoding, spellingsOf } from '@/domain/course/table/encodings';
import { readTable } from '@/domain/course/table/readTable';
import { readSheet } from '@/domain/course/table/sheet';
import type { Answers } from '@/domain/course/table/types';
import { usePickFiles } from '../useImport';

export type TableImport = ReturnType<typeof useTableImport>;

export function useTableImport() {
  const pickFiles = usePickFiles();
  const [text, setText] = useState('');
  const [file, setFile] = useState<{
    name: string;
    content: Uint8Array | FileRefusal;
    encoding?: Encoding;
  }>();
  const [answered, setAnswered] = useState<{ shape: string; answers: Answers }>();
  const { content, encoding } = file ?? {};

  const sheet = useMemo(() => {
    if (content) return 'cause' in content ? content : readSheet(decodeTable(content, encoding));
    return text.trim() ? readSheet(text) : null;
  }, [content, encoding, text]);
  const refusal = sheet && 'cause' in sheet ? sheet : null;

  const asksEncoding = !!content && (!!encoding || refusal?.cause === 'garbled');
  const spellings = useMemo(
    () => (asksEncoding && !('cause' in content) ? spellingsOf(content) : []),
    [asksEncoding, content],
  );

  // Mending a row keeps the answers. Another table starts afresh, so that it never inherits a unit unasked.
  const columns = sheet && 'columns' in sheet ? sheet.columns : [];
  const shape = JSON.stringify(columns.map(({ index, samples }) => [index, samples[0]?.replace(/\D/g, '')]));
  const answers = answered?.shape === shape ? answered.answers : undefined;
  const reading = useMemo(
    () => (sheet && 'columns' in sheet ? readTable(sheet, answers) : null),
    [sheet, answers],
  );

  return {
    text,
    setText,
    fileName: file?.name,
    async chooseFile() {
      const [picked] = await pickFiles();
      if (picked) setFile({ name: picked.name, content: await readBytes(picked, fileLimitsMB.table) });
    },
    removeFile: () => setFile(undefined),
    spellings,
    encoding,
    setEncoding: (chosen: Encoding) => setFile(file && { ...file, encoding: chosen }),
    answers,
    answer: (more: Answers) => setAnswered({ shape, answers: { ...answers, ...more } }),
    reading,
    refusal: asksEncoding && !encoding ? null : (refusal ?? reading?.refusal),
  };
}
