import { Stack, Text } from '@/components/ui';

export function StepHeading({ title, body }: { title: string; body: string }) {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text tone="secondary">{body}</Text>
    </Stack>
  );
}
