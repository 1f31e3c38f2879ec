import { StyleSheet } from 'react-native';
import { radius, space, tint, useTheme } from '@/theme';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const icons = {
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

interface Props {
  tone?: keyof typeof icons;
  title?: string;
  text: string;
  icon?: IconName;
  action?: Action;
}

export function Banner({ tone = 'info', title, text, icon = icons[tone], action }: Props) {
  const backgroundColor = tint(useTheme().colors[tone]);
  const role = tone === 'error' || tone === 'warning' ? 'alert' : 'status';
  useAnnouncement(tone === 'error' ? text : undefined);
  return (
    <Row role={role} gap="md" align="flex-start" style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} size={22} tone={tone} />
      <Stack gap="xs" align="flex-start" grow>
        {!!title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text>{text}</Text>
        {action && <Button {...action} variant="outline" size="small" tone={tone} haptic="tap" />}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: space.md, paddingHorizontal: space.lg, borderRadius: radius.lg },
});
