// A list to choose from, at the bottom of the screen and so within a thumb's reach.
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { foldText } from '@/lib/text';
import { layout, radius, space } from '@/theme';
import type { Choice } from './Choices';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { ListRow } from './List';
import { Overlay, type OverlayProps } from './Overlay';
import { SearchField } from './SearchField';
import { Text } from './Text';

function Panel({ isTall, children, ...overlay }: OverlayProps & { isTall: boolean; children: ReactNode }) {
  const { t } = useTranslation();
  const size = {
    width: Math.min(layout.maxWidth, useWindowDimensions().width),
    paddingBottom: useSafeAreaInsets().bottom + space.sm,
  };
  return (
    <Overlay {...overlay} placeStyle={styles.place} panelStyle={[styles.panel, isTall && styles.tall, size]}>
      <Row style={styles.header}>
        <Text role="heading" variant="heading" numberOfLines={3} grow>
          {overlay.title}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={overlay.onClose} />
      </Row>
      {children}
    </Overlay>
  );
}

export interface PickerOption<Value> extends Choice<Value> {
  detail?: string;
  left?: ReactNode;
  /** More words that a search should find it by. */
  keywords?: string;
}

interface PickerProps<Value> extends Pick<OverlayProps, 'title' | 'onClose'> {
  visible?: boolean;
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
  const [picked, setPicked] = useState<{ value: Value }>();

  function finish(chosen: Value) {
    panel.onClose();
    onPick(chosen);
  }
  // On iOS a share sheet or dialog that opens while this one is still going is taken away with it.
  const pick = (chosen: Value) => (Platform.OS === 'ios' ? setPicked({ value: chosen }) : finish(chosen));

  return (
    <Panel {...panel} isTall={!!searchLabel} onceGone={picked && (() => finish(picked.value))}>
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
            onPress={() => pick(own)}
          />
        )}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  place: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: space.huge },
  panel: {
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  tall: { height: '100%' },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingTop: space.md, paddingBottom: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
