import type { ReactNode } from 'react';
import { Icon, Row, Stack, Text } from '@/components/ui';

interface Props {
  text: string;
  isAnswered: boolean;
  /** The control that answers it. */
  children: ReactNode;
}

/** A question that a course import or a pasted runner list asks. */
export function QuestionPrompt({ text, isAnswered, children }: Props) {
  return (
    <Stack gap="sm">
      <Row align="flex-start">
        <Icon
          name={isAnswered ? 'check-circle' : 'help-circle-outline'}
          size={22}
          tone={isAnswered ? 'success' : 'warning'}
        />
        <Text variant="strong" grow>
          {text}
        </Text>
      </Row>
      {children}
    </Stack>
  );
}
