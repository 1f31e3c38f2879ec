import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';
import { COLUMNS, GROUPS } from './columns';

const PER_GROUP = COLUMNS.length / GROUPS.length;
const DIGIT_WIDTH = 8.5;
const LEAST = { pinned: 96, column: 52 };

export type TableSizes = ReturnType<typeof useTableSizes>;

/** Rows have one height, so the two halves of the table line up. A group fills the spare width where it can. */
export function useTableSizes() {
  const { width, height, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const scale = Math.min(2, Math.max(1, fontScale));
    const content = Math.min(width, layout.maxWidth) - 2 * layout.gutter;
    // On the narrowest phones the table reaches into the gutters, rather than cut a group's last column.
    const table = Math.min(width, Math.max(content, LEAST.pinned + PER_GROUP * LEAST.column));
    const pinned = Math.round(Math.min(table / 2, Math.max(LEAST.pinned * scale, 0.29 * table)));
    const column = Math.max(LEAST.column * scale, (table - pinned) / PER_GROUP);
    const row = Math.round(52 * scale);
    const digits = Math.floor(column / (DIGIT_WIDTH * scale));
    return {
      margin: (content - table) / 2,
      pinned,
      column,
      digits,
      group: column * PER_GROUP,
      row,
      rowsInView: Math.ceil(height / row),
    };
  }, [width, height, fontScale]);
}
