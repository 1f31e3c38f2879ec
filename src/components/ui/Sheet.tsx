// A list to choose from, at the bottom of the screen and so within a thumb's reach.
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { foldText } from '@/lib/text';
import { space } from '@/theme';
import type { Choice } from './Choices';
import { ListRow } from './List';
import type { OverlayProps } from './Overlay';
import { SearchField } from './SearchField';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

export interface PickerOption<Value> extends Choice<Value> {
  detail?: string;
  left?: ReactNode;
  /** More words that a search should find it by. */
  keywords?: string;
}

interface PickerProps<Value> extends OverlayProps {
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
function filterOptions<Value>(options: readonly PickerOption<Value>[], search: string) {
  const query = foldText(search);
  if (!query) return options;
  const found = options.filter(({ label, detail, keywords }) => {
    const searchable = foldText([label, detail, keywords].join(' '));
    return query.split(' ').every((word) => searchable.includes(word));
  });
  return [...new Set([...found.filter(({ label }) => foldText(label).startsWith(query)), ...found])];
}

function OpenPicker<Value>({ title, onClose, onPick, ...list }: PickerProps<Value>) {
  const [isScrollable, setIsScrollable] = useState(true);
  function pick(value: Value) {
    onClose();
    onPick(value);
  }
  return (
    <SheetPanel
      title={title}
      onClose={onClose}
      isTall={!!list.searchLabel}
      isContentScrollable={isScrollable}
    >
      <OptionList {...list} onPick={pick} onScrollableChange={setIsScrollable} />
    </SheetPanel>
  );
}

interface OptionListProps<Value> extends Omit<PickerProps<Value>, keyof OverlayProps> {
  onScrollableChange(isScrollable: boolean): void;
}

/** The search state lives inside the portal, which would deliver an outer value one render late and move the caret. */
function OptionList<Value>({
  options,
  value,
  onPick,
  searchLabel,
  onScrollableChange,
}: OptionListProps<Value>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  const isScrollable = Math.floor(contentHeight) > Math.ceil(viewportHeight);
  useEffect(() => onScrollableChange(isScrollable), [isScrollable, onScrollableChange]);

  return (
    <>
      {!!searchLabel && (
        <View style={styles.content}>
          <SearchField label={searchLabel} value={search} onChangeText={setSearch} />
        </View>
      )}
      <FlatList
        data={filterOptions(options, search)}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={16}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_, height) => setContentHeight(height)}
        ListEmptyComponent={
          <Text tone="secondary" align="center" style={styles.content}>
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item: { value: optionValue, label, ...row } }) => (
          <ListRow
            {...row}
            title={label}
            checked={value === undefined ? undefined : optionValue === value}
            onPress={() => onPick(optionValue)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
