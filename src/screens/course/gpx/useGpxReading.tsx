import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Button, Card, ProgressBar, Row, Text } from '@/components/ui';
import type { Pacing } from '@/domain/course/gpx/readGpx';
import { useStores } from '@/hooks/useStores';
import type { PickedFile } from '@/lib/files';
import { usePickFiles } from '../useImport';

/** How long the reader may hold up frames and touches. */
const SLICE_MS = 25;

interface Reading {
  count: number;
  /** In a store of its own, so that only the bar is drawn again. */
  share: StoreApi<number>;
  cancel(): void;
}

function Progress({ count, share, cancel }: Reading) {
  const { t } = useTranslation();
  const label = t('imports.gpx.reading', { count });
  return (
    <Card>
      <Row>
        <Text variant="strong" grow>
          {label}
        </Text>
        <Button variant="text" size="small" label={t('common.cancel')} onPress={cancel} />
      </Row>
      <ProgressBar progress={useStore(share)} label={label} />
    </Card>
  );
}

/** Lets the user choose files and runs `read` on them. Meanwhile `progress` is a card with a bar and Cancel. */
export function useGpxReading(
  options: { multiple: boolean },
  read: (files: [PickedFile, ...PickedFile[]], pacing: Pacing) => Promise<void>,
) {
  const { clock, yieldToEventLoop } = useStores();
  const pickFiles = usePickFiles();
  const [reading, setReading] = useState<Reading>();
  const latest = useRef<AbortController>(null);
  useEffect(() => () => latest.current?.abort(), []);

  async function choose() {
    const [first, ...others] = await pickFiles(options);
    if (!first) return;
    const controller = (latest.current = new AbortController());
    const share = createStore(() => 0);
    let breathedAt = 0;
    async function pause(progress: number) {
      if (Math.abs(clock.now() - breathedAt) < SLICE_MS) return;
      share.setState(progress);
      await yieldToEventLoop();
      breathedAt = clock.now();
    }
    setReading({ count: others.length + 1, share, cancel: () => controller.abort() });
    await read([first, ...others], { pause, signal: controller.signal }).finally(() => setReading(undefined));
  }

  return { choose, progress: reading && <Progress {...reading} /> };
}
