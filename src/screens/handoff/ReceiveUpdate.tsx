import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack, TextField } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { pasteText } from '@/services/device/clipboard';
import { applyUpdate, type UpdateOutcome } from '@/sync/textUpdate';

type Outcome = UpdateOutcome | 'notSaved';

const tones: Partial<Record<Outcome, 'success' | 'info'>> = { applied: 'success', known: 'info' };

/** `opened` holds a link that opened the app, which is applied with no further tap. */
export function ReceiveUpdate({ opened }: { opened?: { link: string } }) {
  const { t } = useTranslation();
  const { team } = useStores();
  const [message, setMessage] = useState('');
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const apply = useCallback(
    async (text: string): Promise<Outcome> => {
      const { replica } = team.getState();
      return replica ? applyUpdate(replica, text).catch(() => 'notSaved' as const) : 'notSaved';
    },
    [team],
  );

  useEffect(() => {
    if (opened) void apply(opened.link).then(setOutcome);
  }, [opened, apply]);

  async function submit() {
    const result = await apply(message || (await pasteText()));
    setOutcome(result);
    if (tones[result]) setMessage('');
  }

  return (
    <Stack>
      {outcome && (
        <Banner
          tone={tones[outcome] ?? 'error'}
          text={outcome === 'notSaved' ? t('storage.error.storage') : t(`updates.outcome.${outcome}`)}
        />
      )}
      <TextField
        label={t('updates.receive.label')}
        placeholder={t('updates.receive.placeholder')}
        value={message}
        onChangeText={setMessage}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <Button
        label={t(message ? 'updates.receive.apply' : 'updates.receive.paste')}
        icon="content-paste"
        variant="tonal"
        onPress={submit}
      />
    </Stack>
  );
}
