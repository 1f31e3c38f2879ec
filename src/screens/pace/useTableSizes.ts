import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme';
import { COLUMNS, GROUPS } from './columns';

const PER_GROUP = COLUMNS.length / GROUPS.length;
const DIGIT_WIDTH = 8;

export type TableSizes = ReturnType<typeof useTableSizes>;

/** Rows have one height, so the two halves of the table line up. A group fills the spare width where it can. */
export function useTableSizes() {
  const { width, height, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const scale = Math.min(2, Math.max(1, fontScale));
    const table = Math.min(width, layout.maxWidth) - 2 * layout.gutter;
    const pinned = Math.round(Math.min(table / 2, Math.max(96 * scale, 0.29 * table)));
    const column = Math.max(52 * scale, (table - pinned) / PER_GROUP);
    const row = Math.round(52 * scale);
    const digits = Math.floor(column / (DIGIT_WIDTH * scale));
    return { pinned, column, digits, group: column * PER_GROUP, row, rowsInView: Math.ceil(height / row) };
  }, [width, height, fontScale]);
}
