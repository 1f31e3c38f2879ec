import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { type Action, Button } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A heading, with an action at its right and whatever belongs under it. */
export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children?: ReactNode;
}) {
  return (
    <Stack style={styles.section}>
      <Row>
        {/* eslint-disable-next-line no-restricted-syntax -- headings have no levels on phones */}
        <Text role="heading" aria-level={2} variant="heading" grow>
          {title}
        </Text>
        {action && <Button {...action} variant="text" size="small" style={styles.action} />}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  action: { marginVertical: -space.sm, marginRight: -space.md },
});
