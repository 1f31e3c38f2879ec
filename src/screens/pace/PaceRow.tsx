// The two halves of a row: the pinned one, which speaks for the whole row, and the figures that slide beside it.
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Tappable, Text } from '@/components/ui';
import type { Format } from '@/i18n/format';
import type { ScheduledLeg } from '@/projection';
import { radius, space, tint, useTheme } from '@/theme';
import { COLUMNS } from './columns';
import { runnerName, runnerTone } from './legLook';
import type { TableSizes } from './useTableSizes';

interface RowProps {
  row: ScheduledLeg;
  format: Format;
  sizes: TableSizes;
  isCurrent: boolean;
  isStale: boolean;
}

type HalfProps = { of: RowProps } & Omit<ComponentProps<typeof Tappable>, 'onPress' | 'style'>;

function Half({ of: { row, sizes, isCurrent }, ...rest }: HalfProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const backgroundColor = isCurrent ? tint(colors.primary) : undefined;
  return (
    <Tappable
      onPress={() => navigation.navigate('LegBreakdown', { legId: row.leg.id })}
      style={[styles.half, { height: sizes.row, borderColor: colors.divider, backgroundColor }]}
      {...rest}
    />
  );
}

export const PinnedHalf = memo(function PinnedHalf(props: RowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { row, format, isCurrent, isStale } = props;
  const { leg, runner, isNight } = row;
  const name = leg.skipped ? t('pace.skipped') : runnerName(runner, format);
  const van = runner && !leg.skipped ? format.van(runner.van) : '';
  const tone = runnerTone(leg.skipped ? null : runner);
  const spoken = [
    t('pace.leg', { number: leg.number }),
    name,
    van,
    isCurrent && t('pace.running'),
    isNight && t('pace.night'),
    ...COLUMNS.map(({ key, cell }) => {
      const { text, note = '' } = cell(row, format, isStale);
      return `${t(`pace.table.column.${key}`)} ${text} ${note}`.trim();
    }),
  ];
  return (
    <Half of={props} aria-label={spoken.filter(Boolean).join(', ')}>
      <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
      <View style={styles.who}>
        <Row gap="xs">
          <Text variant="strong" style={styles.number}>
            {leg.number}
          </Text>
          <Text variant="caption" tone={tone} numberOfLines={1}>
            {van}
          </Text>
          {(isCurrent || isNight) && (
            <Icon
              name={isCurrent ? 'run' : 'weather-night'}
              size={14}
              tone={isCurrent ? 'primary' : 'secondary'}
            />
          )}
        </Row>
        <Text variant="small" tone={runner || leg.skipped ? 'secondary' : 'warning'} numberOfLines={1}>
          {name}
        </Text>
      </View>
    </Half>
  );
});

export const SlidingHalf = memo(function SlidingHalf(props: RowProps) {
  const { row, format, sizes, isStale } = props;
  return (
    <Half of={props} aria-hidden tabIndex={-1}>
      {COLUMNS.map(({ key, cell }) => {
        const { text, note, tone } = cell(row, format, isStale);
        return (
          <View key={key} style={[styles.cell, { width: sizes.column }]}>
            <Text
              variant="figure"
              tone={tone}
              numberOfLines={1}
              style={text.length > sizes.digits && styles.long}
              testID={`leg-${row.leg.number}-${key}`}
            >
              {text}
            </Text>
            {!!note && (
              <Text variant="caption" tone={tone ?? 'secondary'} numberOfLines={1}>
                {note}
              </Text>
            )}
          </View>
        );
      })}
    </Half>
  );
});

const styles = StyleSheet.create({
  half: { flexDirection: 'row', alignItems: 'center', borderTopWidth: StyleSheet.hairlineWidth },
  stripe: { width: 3, height: '60%', borderTopRightRadius: radius.xs, borderBottomRightRadius: radius.xs },
  who: { flex: 1, paddingLeft: space.sm, paddingRight: space.xs },
  number: { flexShrink: 0 },
  cell: { alignItems: 'center' },
  long: { fontSize: 11, letterSpacing: -0.3 },
});
