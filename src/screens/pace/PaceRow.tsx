// The two halves of a row: the pinned one, which speaks for the whole row, and the figures that slide beside it.
import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, Tappable, Text } from '@/components/ui';
import { hasTwoVans } from '@/domain/roster/vans';
import { useTeam } from '@/hooks/useTeam';
import type { Format } from '@/i18n/format';
import type { ScheduledLeg } from '@/raceDay/schedule';
import { getLegPlan, type RacePosition } from '@/raceDay';
import { radius, space, tint, useTheme } from '@/theme';
import { COLUMNS } from './columns';
import { getRunnerName, getRunnerTone } from './legLook';
import type { TableSizes } from './useTableSizes';

export const getCurrentState = ({ heldUntil, isEstimate }: RacePosition) =>
  heldUntil !== null ? 'held' : isEstimate ? 'estimated' : 'running';

interface RowProps {
  row: ScheduledLeg;
  format: Format;
  sizes: TableSizes;
  /** Null except on the race's current leg. */
  currentState: ReturnType<typeof getCurrentState> | null;
  isStale: boolean;
}

type HalfProps = { of: RowProps } & Omit<ComponentProps<typeof Tappable>, 'onPress' | 'style'>;

function Half({ of: { row, sizes, currentState }, ...rest }: HalfProps) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const backgroundColor = currentState ? tint(colors.primary) : undefined;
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
  const { row, format, currentState, isStale } = props;
  const team = useTeam();
  const { leg, runner, isNight } = row;
  const name = leg.skipped ? t('pace.skipped') : getRunnerName(runner, format);
  const van = runner && !leg.skipped && hasTwoVans(team) ? format.van(runner.van) : '';
  const tone = getRunnerTone(leg.skipped ? null : runner);
  const isContinuation = getLegPlan(team, leg.number)?.start.isContinuation;
  const icon = currentState ? (currentState === 'held' ? 'pause' : 'run') : isNight && 'weather-night';
  const spoken = [
    t('pace.leg', { number: leg.number }),
    name,
    isContinuation && t('pace.runsOn'),
    leg.name,
    van,
    currentState && t(`pace.current.${currentState}`),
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
            {van || leg.name}
          </Text>
          {icon && <Icon name={icon} size={14} tone={currentState ? 'primary' : 'secondary'} />}
        </Row>
        <Row gap="none">
          {isContinuation && <Icon name="subdirectory-arrow-right" size={14} tone="secondary" />}
          <Text variant="small" tone={runner || leg.skipped ? 'secondary' : 'warning'} numberOfLines={1}>
            {name}
          </Text>
        </Row>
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
