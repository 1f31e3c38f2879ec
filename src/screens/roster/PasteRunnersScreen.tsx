// Adds a whole list of runners, showing how each row was read before anything is saved.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '@shared/limits';
import { Unavailable } from '@/components/roster/Unavailable';
import { Banner, Button, FormScreen, TextField } from '@/components/ui';
import { type Answers, readRunnerList } from '@/domain/runnerList';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useCan, useTeam } from '@/hooks/useTeam';
import { localDay, MINUTE_MS } from '@/lib/time';
import { pasteText } from '@/services/device/clipboard';
import { addRunners } from '@/store/addRunners';
import { PastePreview } from './PastePreview';
import { PasteQuestions } from './PasteQuestions';

export function PasteRunnersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const team = useTeam();
  const canEdit = useCan('editRoster');
  const today = localDay(useNow(MINUTE_MS));
  const [text, setText] = useState('');
  const [answers, setAnswers] = useState<Answers>({});
  if (!canEdit) return <Unavailable title={t('runnerList.title')} lost="role" />;
  const list = readRunnerList(text, team, today, answers);
  const { runners, asksUnits, fault } = list;

  async function paste() {
    const pasted = await pasteText();
    if (pasted) setText(pasted);
    else stores.notices.getState().show({ text: t('runnerList.emptyClipboard') });
  }

  async function add() {
    if (await addRunners(stores, runners, t('runnerList.done', { count: runners.length })))
      navigation.goBack();
  }

  return (
    <FormScreen
      title={t('runnerList.title')}
      saveLabel={t('runnerList.save')}
      saveDisabled={runners.length === 0 || !!fault || (asksUnits && !answers.units)}
      isDirty={text.trim() !== ''}
      onSave={add}
    >
      <TextField
        multiline
        label={t('runnerList.label')}
        hint={t('runnerList.hint')}
        placeholder={t('runnerList.example')}
        inputStyle={styles.list}
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
      {!text && (
        <Button variant="tonal" icon="content-paste" label={t('runnerList.fromClipboard')} onPress={paste} />
      )}
      {fault && <Banner tone="error" text={t(`runnerList.fault.${fault}`, limits)} />}
      {!fault && <PasteQuestions list={list} answers={answers} onChange={setAnswers} />}
      {!fault && <PastePreview {...list} today={today} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ list: { minHeight: 180, maxHeight: 240 } });
