// Where the table comes from: the clipboard, the keyboard or a file.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, IconButton, ListGroup, ListRow, Row, Text, TextField } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { pasteText } from '@/services/device/clipboard';
import { space, textStyles } from '@/theme';
import type { TableImport } from './useTableImport';

/** A phone's text box crawls with more than this in it. */
const MOST_CHARS_SHOWN = 50_000;

export function TableSource({ table }: { table: TableImport }) {
  const { t } = useTranslation();
  const { notices } = useStores();
  const { text, setText, fileName } = table;

  async function paste() {
    const pasted = await pasteText();
    if (pasted.trim()) setText(pasted);
    else notices.getState().show({ text: t('imports.table.clipboardEmpty') });
  }

  if (fileName !== undefined || text.length > MOST_CHARS_SHOWN) {
    const remove = fileName === undefined ? () => setText('') : table.removeFile;
    return (
      <ListGroup>
        <ListRow
          icon="file-table-outline"
          title={fileName ?? t('imports.table.pasted')}
          right={<IconButton icon="close" label={t('imports.table.remove')} onPress={remove} />}
        />
      </ListGroup>
    );
  }

  return (
    <>
      {!text && <Text tone="secondary">{t('imports.table.intro')}</Text>}
      <TextField
        mono
        multiline
        label={t('imports.table.field')}
        placeholder={t('imports.table.example')}
        hint={text ? undefined : t('imports.table.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        inputStyle={styles.input}
        value={text}
        onChangeText={setText}
      />
      {text ? (
        <Button
          variant="text"
          size="small"
          icon="close"
          label={t('imports.table.remove')}
          onPress={() => setText('')}
          style={styles.clear}
        />
      ) : (
        <Row wrap>
          <Button
            icon="content-paste"
            label={t('imports.table.paste')}
            onPress={paste}
            style={styles.choice}
          />
          <Button
            variant="tonal"
            icon="file-table-outline"
            label={t('imports.table.chooseFile')}
            onPress={table.chooseFile}
            style={styles.choice}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { ...textStyles.figure, maxHeight: 112 },
  choice: { flexGrow: 1 },
  clear: { alignSelf: 'flex-end', margin: -space.md },
});
