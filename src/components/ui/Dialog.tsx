import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { radius, space } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Stack } from './Layout';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

const MAX_WIDTH = 400;

interface Props extends OverlayProps {
  text?: string;
  /** Shown between the text and the actions. */
  children?: ReactNode;
  /** Stacked, the main one first. The others are quiet unless they name a variant. */
  actions: readonly ButtonProps[];
}

export function Dialog({ text, children, actions, ...overlay }: Props) {
  const width = Math.min(MAX_WIDTH, useWindowDimensions().width - 2 * space.lg);
  return (
    <Overlay {...overlay} containerStyle={styles.container} panelStyle={[styles.dialog, { width }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {overlay.title}
        </Text>
        {!!text && <Text tone="secondary">{text}</Text>}
        {children}
        <Stack gap="xs" style={styles.actions}>
          {actions.map((action, index) => (
            <Button key={action.label} variant={index === 0 ? 'filled' : 'text'} {...action} />
          ))}
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: space.lg },
  dialog: { borderRadius: radius.xl },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.lg },
  actions: { marginTop: space.sm },
});
