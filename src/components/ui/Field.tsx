import type { ReactNode } from 'react';
import { Stack } from './Layout';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

/** Any control, with its name above and its hint or error beneath. */
export function Field({ label, hint, error, grow, children }: FieldProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="fieldName" tone="secondary">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="smallStrong" tone="error">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="small" tone="secondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
