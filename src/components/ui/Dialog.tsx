import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Modal as PaperModal } from 'react-native-paper';
import { radius, space, useTheme } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Stack } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible?: boolean;
  title: string;
  text?: string;
  /** Stacked, the main one first. The others are quiet unless they name a variant. */
  actions?: readonly ButtonProps[];
  /** Called by a tap outside, by Escape and by Android's back button. */
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({ visible = true, title, text, actions = [], onClose, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <PaperModal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.place}
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.raised }]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!text && <Text tone="secondary">{text}</Text>}
          {children}
          <Stack gap="xs" style={styles.actions}>
            {actions.map((action, index) => (
              <Button key={action.label} variant={index === 0 ? 'filled' : 'text'} {...action} />
            ))}
          </Stack>
        </ScrollView>
      </PaperModal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  place: { padding: space.lg },
  dialog: { alignSelf: 'center', width: '100%', maxWidth: 400, maxHeight: '100%', borderRadius: radius.xl },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.lg },
  actions: { marginTop: space.sm },
});
