// Adds a whole list of runners, showing how each row was read before anything is saved.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { limits } from '@shared/limits';
import { Unavailable } from '@/components/roster/Unavailable';
import { Banner, Button, FormScreen, TextField } from '@/components/ui';
import { type Correction, findBlockingQuestion, type ListAnswers, readRunnerList } from '@/domain/runnerList';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useStores } from '@/hooks/useStores';
import { useCan, useTeam } from '@/hooks/useTeam';
import { isSmallEdit } from '@/lib/text';
import { getLocalDay, MINUTE_MS } from '@/lib/time';
import { pasteText } from '@/services/device/clipboard';
import { addRunners } from '@/store/addRunners';
import { describeHeadcount, PastePreview } from './PastePreview';
import { PasteQuestions } from './PasteQuestions';

export function PasteRunnersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const stores = useStores();
  const team = useTeam();
  const canEdit = useCan('editRoster');
  const today = getLocalDay(useNow(MINUTE_MS));
  const [text, setText] = useState('');
  const [answers, setAnswers] = useState<ListAnswers>({});
  const [corrections, setCorrections] = useState(new Map<string, Correction>());
  const [openedKey, setOpenedKey] = useState<string>();
  if (!canEdit) return <Unavailable title={t('runnerList.title')} lost="role" />;
  const list = readRunnerList(text, team, today, answers, corrections);
  const { runners, errorCode } = list;
  // The opened row may since have been deleted from the text.
  const editedKey = runners.find(({ key }) => key === openedKey)?.key;

  /** Correcting a row keeps the answers. Another list must not inherit a unit unasked. */
  function editText(editedText: string) {
    if (!isSmallEdit(text, editedText)) setAnswers({});
    if (!editedText) setCorrections(new Map());
    setText(editedText);
  }

  const addCorrection = (key: string, correction: Correction) =>
    setCorrections(new Map(corrections).set(key, { ...corrections.get(key), ...correction }));

  async function pasteList() {
    const pasted = await pasteText();
    if (pasted) editText(pasted);
    else stores.notices.getState().show({ text: t('runnerList.emptyClipboard') });
  }

  async function saveList() {
    const undoText = runners.some(({ isDriver }) => isDriver)
      ? t('runnerList.doneWithDrivers', { people: describeHeadcount(runners, format) })
      : t('runnerList.done', { count: runners.length });
    if (await addRunners(stores, runners, undoText)) navigation.goBack();
  }

  return (
    <FormScreen
      title={t('runnerList.title')}
      saveLabel={t('runnerList.save')}
      saveDisabled={runners.length === 0 || !!errorCode || !!findBlockingQuestion(list) || !!editedKey}
      isDirty={text.trim() !== ''}
      onSave={saveList}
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
        onChangeText={editText}
      />
      {!text && (
        <Button
          variant="tonal"
          icon="content-paste"
          label={t('runnerList.fromClipboard')}
          onPress={pasteList}
        />
      )}
      {errorCode && <Banner tone="error" text={t(`runnerList.error.${errorCode}`, limits)} />}
      {!errorCode && (
        <PasteQuestions list={list} onAnswer={(added) => setAnswers({ ...answers, ...added })} />
      )}
      {!errorCode && text.trim() !== '' && (
        <PastePreview
          list={list}
          today={today}
          editedKey={editedKey}
          onEdit={setOpenedKey}
          onCorrect={addCorrection}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ list: { minHeight: 180, maxHeight: 240 } });
