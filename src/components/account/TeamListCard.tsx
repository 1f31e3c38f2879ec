import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card, Fact, Facts, Icon, Row, Stack, Tag, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time';
import type { TeamCard } from '@/store/cloud/accountStore';
import { radius, space, tint, useTheme } from '@/theme';

const statusTones = { planning: 'accent', live: 'success', finished: 'info' } as const;

function getCountdown(ms: number) {
  if (ms >= 2 * DAY_MS) return { count: Math.round(ms / DAY_MS), unit: 'days' } as const;
  if (ms >= HOUR_MS) return { count: Math.floor(ms / HOUR_MS), unit: 'hours' } as const;
  return { count: Math.ceil(ms / MINUTE_MS), unit: 'minutes' } as const;
}

function Countdown({ ms, isFeatured }: { ms: number; isFeatured: boolean }) {
  const { t } = useTranslation();
  const { count, unit } = getCountdown(ms);
  const unitText = t(`teams.card.${unit}`, { count });
  return (
    <>
      <Text variant={isFeatured ? 'display' : 'clock'} tone="primary">
        {count}
      </Text>
      <Text variant="small" tone="primary">
        {isFeatured ? t('teams.card.toGo', { unit: unitText }) : unitText}
      </Text>
    </>
  );
}

interface Props {
  card: TeamCard;
  now: number;
  /** The nearest race, which is raised over the header. */
  isFeatured: boolean;
  isOpening: boolean;
  onPress(): unknown;
}

export function TeamListCard({ card, now, isFeatured, isOpening, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat(card.timeZone);
  const { primary } = useTheme().colors;
  const status = card.isFinished ? 'finished' : now >= card.startAt ? 'live' : 'planning';
  const when = t('teams.card.when', { date: format.date(card.startAt), time: format.clock(card.startAt) });
  const tiles = {
    planning: <Countdown ms={card.startAt - now} isFeatured={isFeatured} />,
    live: <Icon name="run-fast" size={28} tone="primary" />,
    finished: <Icon name="flag-checkered" size={28} tone="primary" />,
  };

  return (
    <Card raised={isFeatured} gap="md" onPress={onPress}>
      <Row gap="md" align="flex-start">
        <Stack gap="xs" grow>
          <Tag label={t(`teams.card.status.${status}`)} tone={statusTones[status]} />
          <Text variant={isFeatured ? 'heading' : 'subheading'}>{card.teamName}</Text>
          <Text tone="secondary">{card.raceName}</Text>
          <Fact icon="calendar-outline" text={when} />
        </Stack>
        <Stack
          gap="none"
          align="center"
          justify="center"
          style={[styles.tile, { backgroundColor: tint(primary) }]}
        >
          {isOpening ? (
            <ActivityIndicator color={primary} aria-label={t('teams.card.opening')} />
          ) : (
            tiles[status]
          )}
        </Stack>
      </Row>
      <Facts>
        <Fact icon="account-outline" text={format.role(card.role)} />
        <Fact icon="account-group-outline" text={t('teams.card.people', { count: card.memberCount })} />
        <Fact icon="map-marker-path" text={t('teams.card.legs', { count: card.legCount })} />
      </Facts>
      {card.unsentCount > 0 && (
        <Fact
          icon="cloud-upload-outline"
          tone="warning"
          text={t('teams.card.unsent', { count: card.unsentCount })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { minWidth: 64, minHeight: 64, padding: space.sm, borderRadius: radius.md },
});
