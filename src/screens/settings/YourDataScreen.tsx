import { useTranslation } from 'react-i18next';
import { Banner, Card, DetailScreen, IconDisc, Row, Text } from '@/components/ui';

const places = [
  { key: 'phone', icon: 'cellphone', tone: 'primary' },
  { key: 'team', icon: 'account-group-outline', tone: 'accent' },
  { key: 'server', icon: 'cloud-outline', tone: 'info' },
  { key: 'bluetooth', icon: 'bluetooth', tone: 'info' },
  { key: 'location', icon: 'map-marker-outline', tone: 'primary' },
  { key: 'erasure', icon: 'eraser', tone: 'error' },
] as const;

export function YourDataScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.data.title')} subtitle={t('settings.data.detail')}>
      <Banner tone="success" icon="shield-check-outline" text={t('settings.data.summary')} />
      {places.map(({ key, icon, tone }) => (
        <Card key={key}>
          <Row gap="md">
            <IconDisc square icon={icon} tone={tone} size={36} />
            <Text role="heading" variant="subheading" grow>
              {t(`settings.data.${key}.title`)}
            </Text>
          </Row>
          <Text tone="secondary">{t(`settings.data.${key}.body`)}</Text>
        </Card>
      ))}
    </DetailScreen>
  );
}
