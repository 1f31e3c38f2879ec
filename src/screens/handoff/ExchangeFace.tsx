// The exchange on show in the recorder, said whole, with arrows to its neighbours.
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, IconButton, Row, Stack, Text, useAnnouncement } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { getStartingRunner, getLegRunner } from '@/domain/race';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { getLegPlan } from '@/raceDay';

/** The narrowest window in which "Exchange 36" fits between the arrows at the larger size. */
const MIN_LARGE_NAME_WIDTH = 360;

function Runner({ label, runner }: { label: string; runner: Member | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Stack gap="none" align="center" grow style={styles.runner}>
      <Text variant="fieldName" tone="faint">
        {label}
      </Text>
      <Text variant="heading" align="center" numberOfLines={2}>
        {runner ? format.name(runner) : t('handoff.nobody')}
      </Text>
    </Stack>
  );
}

function Runners({ exchangeNumber }: { exchangeNumber: number }) {
  const { t } = useTranslation();
  const team = useTeam();
  const { incoming, outgoing } = getExchange(team, exchangeNumber);
  const runsOn = !!outgoing && !!getLegPlan(team, outgoing.number)?.start.isContinuation;
  const hasNewRunner = !!outgoing && !runsOn;
  return (
    <Row>
      {incoming && (
        <Runner
          label={t(runsOn ? 'handoff.runsOn' : 'handoff.incoming')}
          runner={getLegRunner(team, incoming)}
        />
      )}
      {incoming && hasNewRunner && <Icon name="arrow-right" size={24} tone="urgent" />}
      {hasNewRunner && <Runner label={t('handoff.outgoing')} runner={getStartingRunner(team, outgoing)} />}
    </Row>
  );
}

interface Props {
  exchangeNumber: number;
  showsRunners: boolean;
  canStep(step: -1 | 1): boolean;
  onStep(step: -1 | 1): void;
}

export function ExchangeFace({ exchangeNumber, showsRunners, canStep, onStep }: Props) {
  const { t } = useTranslation();
  const { incoming } = getExchange(useTeam(), exchangeNumber);
  const { short, place } = useExchangeLabels(exchangeNumber);
  const isNarrow = useWindowDimensions().width < MIN_LARGE_NAME_WIDTH;
  const where = [incoming && t('handoff.endOfLeg', { number: exchangeNumber }), place]
    .filter(Boolean)
    .join(' · ');
  useAnnouncement(`${short}, ${where}`);
  return (
    <Stack gap="lg">
      <Row gap="xs">
        <IconButton
          icon="chevron-left"
          label={t('handoff.previous')}
          variant="tonal"
          size={48}
          disabled={!canStep(-1)}
          onPress={() => onStep(-1)}
        />
        <Stack gap="none" align="center" grow>
          <Text
            role="heading"
            variant="title"
            align="center"
            maxFontSizeMultiplier={isNarrow ? 1 : 1.15}
            style={!isNarrow && styles.name}
          >
            {short}
          </Text>
          {!!where && (
            <Text tone="secondary" align="center" numberOfLines={2}>
              {where}
            </Text>
          )}
        </Stack>
        <IconButton
          icon="chevron-right"
          label={t('handoff.next')}
          variant="tonal"
          size={48}
          disabled={!canStep(1)}
          onPress={() => onStep(1)}
        />
      </Row>
      {showsRunners && <Runners exchangeNumber={exchangeNumber} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { fontSize: 32, lineHeight: 40 },
  runner: { alignSelf: 'flex-start' },
});
