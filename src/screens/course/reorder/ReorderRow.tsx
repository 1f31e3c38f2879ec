import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon, IconButton, Row, Stack, Text, TextDisc } from '@/components/ui';
import { layout, radius, space, type Tone, useTheme } from '@/theme';

interface Props {
  legId: string;
  number: number;
  title: string;
  detail: string;
  tone: Tone;
  isLocked: boolean;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove(legId: string, newNumber: number): unknown;
}

/** Its props are primitives, so a move renders only the rows whose numbers change. */
export const ReorderRow = memo(function ReorderRow(props: Props) {
  const { legId, number, title, detail, tone, isLocked, canMoveUp, canMoveDown, onMove } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row testID={`reorder-leg-${number}`} gap="none" style={[styles.row, { backgroundColor: colors.card }]}>
      {isLocked ? (
        <View accessible role="img" aria-label={t('course.reorder.locked', { number })} style={styles.handle}>
          <Icon name="lock-outline" tone="faint" />
        </View>
      ) : (
        <Sortable.Handle>
          <View testID={`drag-leg-${number}`} style={styles.handle}>
            <Icon name="drag" size={24} />
          </View>
        </Sortable.Handle>
      )}
      <TextDisc text={`${number}`} size={36} tone={tone} />
      <Stack gap="none" grow style={styles.texts}>
        <Text variant="strong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={1}>
          {detail}
        </Text>
      </Stack>
      {!isLocked && (
        <>
          <IconButton
            icon="arrow-up"
            tone="secondary"
            label={t('course.reorder.up', { number })}
            disabled={!canMoveUp}
            onPress={() => onMove(legId, number - 1)}
          />
          <IconButton
            icon="arrow-down"
            tone="secondary"
            label={t('course.reorder.down', { number })}
            disabled={!canMoveDown}
            onPress={() => onMove(legId, number + 1)}
          />
        </>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { borderRadius: radius.lg },
  handle: { width: layout.touch, height: 56, alignItems: 'center', justifyContent: 'center' },
  texts: { margin: space.sm },
});
