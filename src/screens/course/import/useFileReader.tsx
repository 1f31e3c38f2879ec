import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Button, Card, ProgressBar, Row, Text } from '@/components/ui';
import { createTimeSlicedPause, type ReadOptions } from '@/domain/course/fileBytes';
import { useStores } from '@/hooks/useStores';
import type { PickedFile } from '@/lib/files';

type FileList = [PickedFile, ...PickedFile[]];

interface ActiveRead {
  fileCount: number;
  /** In its own store, so that only the bar renders again. */
  progress: StoreApi<number>;
  controller: AbortController;
}

function ProgressCard({ fileCount, progress, controller }: ActiveRead) {
  const { t } = useTranslation();
  const label = t('imports.source.reading', { count: fileCount });
  return (
    <Card>
      <Row>
        <Text variant="strong" grow>
          {label}
        </Text>
        <Button variant="text" size="small" label={t('common.cancel')} onPress={() => controller.abort()} />
      </Row>
      <ProgressBar progress={useStore(progress)} label={label} />
    </Card>
  );
}

/** Runs `read` on files, and passes its result to `onRead` unless it was cancelled. `progressCard` shows meanwhile. */
export function useFileReader<Result>(
  read: (files: FileList, options: ReadOptions) => Promise<Result>,
  onRead: (result: Result, files: FileList) => void,
) {
  const { t } = useTranslation();
  const { clock, diagnostics, notices, yieldToEventLoop } = useStores();
  const [activeRead, setActiveRead] = useState<ActiveRead>();
  const latestController = useRef<AbortController>(null);
  useEffect(() => () => latestController.current?.abort(), []);

  async function readFiles(opening: Promise<PickedFile[]>) {
    const [first, ...others] = await opening.catch((error) => {
      diagnostics.logError('import.openFailed', error);
      notices.getState().show({ text: t('imports.rejection.unreadable'), isProblem: true });
      return [];
    });
    if (!first) return;
    const files: FileList = [first, ...others];
    latestController.current?.abort();
    const controller = (latestController.current = new AbortController());
    const progress = createStore(() => 0);
    setActiveRead({ fileCount: files.length, progress, controller });
    const result = await read(files, {
      signal: controller.signal,
      pause: createTimeSlicedPause(clock, (fraction) => {
        progress.setState(fraction);
        return yieldToEventLoop();
      }),
      onError: (error, { cause }) => diagnostics.logError('import.rejected', error, { cause }),
    }).finally(() => setActiveRead((current) => (current?.controller === controller ? undefined : current)));
    if (!controller.signal.aborted) onRead(result, files);
  }

  return { readFiles, progressCard: activeRead && <ProgressCard {...activeRead} /> };
}
