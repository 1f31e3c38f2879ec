// The import in progress: its pasted text or files, the user's answers, and the resulting reading.
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Answers } from '@/domain/course/questions';
import { emptyReading, readCourse } from '@/domain/course/readCourse';
import type { Rejection } from '@/domain/course/rejection';
import { type CourseSource, readSource } from '@/domain/course/source';
import { useTeam } from '@/hooks/useTeam';
import type { SharedFile } from '@/lib/files';
import { isSmallEdit } from '@/lib/text';
import { openSharedFiles, pickFiles } from '@/services/device/files';
import { useFileReader } from './useFileReader';

export type CourseImport = ReturnType<typeof useCourseImport>;

/** Another sheet or layout has other columns, to which the answers about the previous ones do not apply. */
function mergeAnswers(current: Answers, added: Answers): Answers {
  if (added.sheet) return added;
  if (added.layout) return { sheet: current.sheet, encoding: current.encoding, ...added };
  return { ...current, ...added };
}

export function useCourseImport(sharedFiles: readonly SharedFile[] | undefined) {
  const team = useTeam();
  const [text, setText] = useState('');
  const [picked, setPicked] = useState<{ names: string[]; source: CourseSource | Rejection }>();
  const [answers, setAnswers] = useState<Answers>({});
  const { readFiles, progressCard } = useFileReader(readSource, (source, files) => {
    setPicked({ names: files.map(({ name }) => name), source });
    setAnswers({});
  });

  const readSharedFiles = useEffectEvent((files: readonly SharedFile[]) => readFiles(openSharedFiles(files)));
  useEffect(() => {
    if (sharedFiles) void readSharedFiles(sharedFiles);
  }, [sharedFiles]);

  const reading = useMemo(() => {
    const source = picked?.source ?? { tables: text.trim() ? [{ name: '', text }] : [], maps: [] };
    return 'cause' in source ? { ...emptyReading, rejection: source } : readCourse(source, team, answers);
  }, [picked, text, team, answers]);

  return {
    text,
    /** Correcting a row keeps the answers. Another table must not inherit a unit unasked. */
    editText(editedText: string) {
      if (!isSmallEdit(text, editedText)) setAnswers({});
      setText(editedText);
    },
    fileNames: picked?.names,
    chooseFiles: () => readFiles(pickFiles({ multiple: true })),
    clearSource() {
      setText('');
      setPicked(undefined);
      setAnswers({});
    },
    progressCard,
    answers,
    addAnswers: (added: Answers) => setAnswers((current) => mergeAnswers(current, added)),
    reading: progressCard ? emptyReading : reading,
  };
}
