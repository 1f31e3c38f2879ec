import { useTranslation } from 'react-i18next';
import { ChoiceTiles, Section, Segmented, Stack, Text } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

const appearances = [
  { value: 'system', icon: 'cellphone' },
  { value: 'light', icon: 'white-balance-sunny' },
  { value: 'dark', icon: 'weather-night' },
] as const;

export function Preferences() {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <>
      <Section title={t('settings.units.title')}>
        <Stack gap="xs">
          <Segmented
            label={t('settings.units.title')}
            options={(['metric', 'imperial'] as const).map((value) => ({
              value,
              label: t(`settings.units.${value}`),
            }))}
            value={settings.units}
            onChange={(units) => settings.change({ units })}
          />
          <Text variant="small" tone="secondary">
            {t(`settings.units.${settings.units}Hint`)}
          </Text>
        </Stack>
      </Section>
      <Section title={t('settings.clock.title')}>
        <Segmented
          label={t('settings.clock.title')}
          options={(['system', '12h', '24h'] as const).map((value) => ({
            value,
            label: t(`settings.clock.${value}`),
          }))}
          value={settings.clockFormat}
          onChange={(clockFormat) => settings.change({ clockFormat })}
        />
      </Section>
      <Section title={t('settings.appearance.title')}>
        <ChoiceTiles
          label={t('settings.appearance.title')}
          options={appearances.map((option) => ({
            ...option,
            label: t(`settings.appearance.${option.value}`),
          }))}
          value={settings.appearance}
          onChange={(appearance) => settings.change({ appearance })}
        />
      </Section>
    </>
  );
}
