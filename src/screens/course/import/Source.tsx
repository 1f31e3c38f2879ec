// Where the course comes from: files, the clipboard or the keyboard.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  IconButton,
  IconDisc,
  ListGroup,
  ListRow,
  Row,
  Text,
  TextField,
} from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { pasteText } from '@/services/device/clipboard';
import { space, textStyles } from '@/theme';
import type { CourseImport } from './useCourseImport';

/** A phone's text input becomes unresponsive with more than this in it. */
const MAX_EDITABLE_CHARS = 50_000;

function Introduction({ state }: { state: CourseImport }) {
  const { t } = useTranslation();
  const { notices } = useStores();

  async function pasteTable() {
    const pasted = await pasteText();
    if (pasted.trim()) state.editText(pasted);
    else notices.getState().show({ text: t('imports.source.clipboardEmpty') });
  }

  return (
    <Card raised gap="md">
      <Row gap="md">
        <IconDisc icon="map-marker-path" size={48} />
        <Text role="heading" variant="subheading" grow>
          {t('imports.source.title')}
        </Text>
      </Row>
      <Text tone="secondary">{t('imports.source.text')}</Text>
      <Row wrap>
        <Button
          icon="folder-open-outline"
          label={t('imports.source.chooseFiles')}
          onPress={state.chooseFiles}
          style={styles.choice}
        />
        <Button
          variant="tonal"
          icon="content-paste"
          label={t('imports.source.paste')}
          onPress={pasteTable}
          style={styles.choice}
        />
      </Row>
      <Text variant="small" tone="faint" align="center">
        {t('imports.source.formats')}
      </Text>
    </Card>
  );
}

export function Source({ state }: { state: CourseImport }) {
  const { t } = useTranslation();
  const { text, fileNames, reading, clearSource } = state;

  if (fileNames || text.length > MAX_EDITABLE_CHARS) {
    const names = fileNames ?? [t('imports.source.pasted')];
    return (
      <ListGroup>
        <ListRow
          icon={reading.map ? 'map-outline' : 'file-table-outline'}
          title={names.length > 1 ? t('imports.source.files', { count: names.length }) : names.join()}
          right={<IconButton icon="close" label={t('imports.source.clear')} onPress={clearSource} />}
        />
      </ListGroup>
    );
  }

  return (
    <>
      {!text && <Introduction state={state} />}
      <TextField
        mono
        multiline
        label={t('imports.source.field')}
        placeholder={t('imports.source.example')}
        hint={text ? undefined : t('imports.source.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        inputStyle={styles.input}
        value={text}
        onChangeText={state.editText}
      />
      {!!text && (
        <Button
          variant="text"
          size="small"
          icon="close"
          label={t('imports.source.clear')}
          onPress={clearSource}
          style={styles.clear}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { ...textStyles.figure, maxHeight: 112 },
  choice: { flexGrow: 1 },
  clear: { alignSelf: 'flex-end', margin: -space.md },
});
