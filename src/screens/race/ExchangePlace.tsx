// Where to go: the exchange said whole, its note, and the way to the phone's maps app.
import { useTranslation } from 'react-i18next';
import { Fact, IconButton, Row, Stack, Text } from '@/components/ui';
import { getExchange } from '@/domain/exchange';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useStores } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';
import { copyText } from '@/services/device/clipboard';
import { openInMaps } from '@/services/device/maps';

/** `runners` replaces the usual line about who hands to whom. */
export function ExchangePlace({ number, runners }: { number: number; runners?: string }) {
  const { t } = useTranslation();
  const { notices } = useStores();
  const { lat, lon, note } = getExchange(useTeam(), number);
  const { short, title, place, runners: usualRunners } = useExchangeLabels(number);

  async function showOnMap(latitude: number, longitude: number) {
    if (await openInMaps(latitude, longitude, place || short)) return;
    const point = `${latitude}, ${longitude}`;
    const isCopied = await copyText(point);
    notices.getState().show({
      text: t(isCopied ? 'race.maps.copied' : 'race.maps.missing', { point }),
      isProblem: !isCopied,
    });
  }

  return (
    <Stack gap="xs">
      <Row>
        <Stack accessible gap="none" grow>
          <Text variant={place ? 'smallStrong' : 'subheading'} tone={place ? 'primary' : 'text'}>
            {title}
          </Text>
          {!!place && <Text variant="heading">{place}</Text>}
        </Stack>
        {lat !== null && lon !== null && (
          <IconButton
            icon="directions"
            variant="tonal"
            tone="primary"
            label={t('race.maps.open', { exchange: short })}
            onPress={() => showOnMap(lat, lon)}
          />
        )}
      </Row>
      <Text tone="secondary">{runners ?? usualRunners}</Text>
      {!!note && <Fact icon="note-text-outline" tone="accent" text={note} />}
    </Stack>
  );
}
