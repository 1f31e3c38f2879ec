import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Row, Stack, Text } from '@/components/ui';

interface Props {
  side: 'start' | 'end';
  legNumber: number;
  /** Whether this end of the leg is the race's own start or finish. */
  isAtEdge: boolean;
  children: ReactNode;
}

/** One end of a leg, named as the exchange that it is, with the other leg that shares it. */
export function ExchangeSection({ side, legNumber, isAtEdge, children }: Props) {
  const { t } = useTranslation();
  const [exchange, otherLeg] = side === 'start' ? [legNumber - 1, legNumber - 1] : [legNumber, legNumber + 1];
  return (
    <Card gap="md">
      <Row gap="md">
        <IconDisc
          icon={side === 'start' ? 'ray-start-arrow' : isAtEdge ? 'flag-checkered' : 'map-marker'}
          tone={side === 'start' ? 'accent' : 'primary'}
        />
        <Stack gap="none" grow>
          <Text role="heading" variant="subheading">
            {isAtEdge
              ? t(`course.form.${side}.titleAtEdge`)
              : t(`course.form.${side}.title`, { number: exchange })}
          </Text>
          {!isAtEdge && (
            <Text variant="small" tone="secondary">
              {t(`course.form.${side}.shared`, { number: otherLeg })}
            </Text>
          )}
        </Stack>
      </Row>
      {children}
    </Card>
  );
}
