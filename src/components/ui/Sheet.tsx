// Panels that rise from the bottom, within a thumb's reach: one for any content, one for choosing from a list.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { foldText } from '@/lib/text';
import { layout, radius, space, useTheme } from '@/theme';
import type { Choice } from './Choices';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ListRow } from './List';
import { Overlay } from './Overlay';
import { SearchField } from './SearchField';
import { Text } from './Text';

interface Props {
  visible?: boolean;
  title: string;
  onClose(): void;
}

function Panel({ title, onClose, isTall, children }: Props & { isTall?: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  const look = {
    backgroundColor: useTheme().colors.raised,
    paddingBottom: useSafeAreaInsets().bottom + space.sm,
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <PaperModal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.place}
        contentContainerStyle={[styles.panel, isTall && styles.tall, look]}
      >
        <Row style={styles.header}>
          <Text role="heading" variant="heading" grow>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {children}
      </PaperModal>
    </Overlay>
  );
}

export function Sheet({ visible = true, children, ...panel }: Props & { children: ReactNode }) {
  if (!visible) return null;
  return (
    <Panel {...panel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Panel>
  );
}

export interface PickerOption<Value> extends Choice<Value> {
  detail?: string;
  left?: ReactNode;
  /** More words that a search should find it by. */
  keywords?: string;
}

interface PickerProps<Value> extends Props {
  options: readonly PickerOption<Value>[];
  /** Leave it out for a menu of actions. */
  value?: Value;
  /** The sheet closes itself first. */
  onPick(value: Value): unknown;
  /** Adds a search field with this name. */
  searchLabel?: string;
}

export function PickerSheet<Value>({ visible = true, ...picker }: PickerProps<Value>) {
  return visible ? <OpenPicker {...picker} /> : null;
}

/** The options that hold every word of the search, those whose label begins with it first. */
function matching<Value>(options: readonly PickerOption<Value>[], search: string) {
  const wanted = foldText(search);
  if (!wanted) return options;
  const found = options.filter(({ label, detail, keywords }) => {
    const known = foldText([label, detail, keywords].join(' '));
    return wanted.split(' ').every((word) => known.includes(word));
  });
  return [...new Set([...found.filter(({ label }) => foldText(label).startsWith(wanted)), ...found])];
}

function OpenPicker<Value>({ options, value, onPick, searchLabel, ...panel }: PickerProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Panel {...panel} isTall={!!searchLabel}>
      {!!searchLabel && (
        <View style={styles.content}>
          <SearchField label={searchLabel} value={search} onChangeText={setSearch} />
        </View>
      )}
      <FlatList
        data={matching(options, search)}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Text tone="secondary" align="center" style={styles.content}>
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item: { value: own, label, ...row } }) => (
          <ListRow
            {...row}
            title={label}
            checked={value === undefined ? undefined : own === value}
            onPress={() => {
              panel.onClose();
              onPick(own);
            }}
          />
        )}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.huge },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: layout.maxWidth,
    maxHeight: '100%',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  tall: { flex: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.md, paddingBottom: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
