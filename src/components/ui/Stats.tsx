// Figures with their names: as tiles, or as a line of small facts.
import { Children, createContext, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const TileCountContext = createContext(4);

interface TileProps {
  value: string;
  label: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): unknown;
}

export function StatTile({ value, label, icon, tone, onPress }: TileProps) {
  // Just under an equal share, so that tiles are alike unless one needs more room.
  const minWidth = `${84 / Math.min(4, use(TileCountContext))}%` as const;
  return (
    <Card gap="none" onPress={onPress} style={[styles.tile, { minWidth }]}>
      {icon && <Icon name={icon} tone={tone ?? 'primary'} />}
      <Text variant="subheading" tone={icon ? 'text' : tone} align="center">
        {value}
      </Text>
      <Text variant="small" tone="secondary" align="center">
        {label}
      </Text>
    </Card>
  );
}

/** Tiles share a line while they fit, and wrap before any figure is cut. */
export function StatTiles({ children }: { children: ReactNode }) {
  return (
    <Row wrap align="stretch">
      <TileCountContext value={Children.toArray(children).length}>{children}</TileCountContext>
    </Row>
  );
}

export function Fact({ icon, text, tone = 'secondary' }: { icon: IconName; text: string; tone?: Tone }) {
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="small" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

export function Facts({ children }: { children: ReactNode }) {
  return (
    <Row wrap gap="md" lineGap="xs">
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
  },
  fact: { flexShrink: 1, maxWidth: '100%' },
});
