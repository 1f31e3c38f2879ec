// The van's own drive to a stop: says when it is only a guess, and lets anyone in the van state it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Fact, Row, Stack } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useSave, useTeam } from '@/hooks/useTeam';
import { describeDrive } from '@/i18n/stops';
import { buildVanDrivePatch, hasOwnDrive, type VanStop } from '@/raceDay';

export function DriveControl({ stop }: { stop: VanStop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const { van, drive, exchange } = stop;
  if (!hasOwnDrive(drive)) return null;

  const openForm = () => navigation.navigate('DriveTimes', { van, exchangeNumber: exchange.number });
  if (drive.source === 'stated')
    return (
      <Row justify="space-between">
        <Fact icon="check-circle-outline" tone="success" text={describeDrive(stop)} />
        <Button variant="text" size="small" label={t('race.drive.change')} onPress={openForm} />
      </Row>
    );

  const explanation =
    drive.source === 'estimated'
      ? t('race.drive.estimated', { distance: format.distance(drive.distanceKm, { places: 0 }) })
      : t('race.drive.assumed', { minutes: drive.minutes });
  return (
    <Stack gap="xs">
      <Fact icon="help-circle-outline" tone="warning" text={explanation} />
      <Row wrap lineGap="none">
        <Button variant="tonal" size="small" label={t('race.drive.set')} onPress={openForm} />
        <Button
          variant="tonal"
          size="small"
          label={t('race.drive.alreadyThere')}
          onPress={() =>
            save([buildVanDrivePatch(team, van, exchange.number, 0)], t('race.drive.savedThere'))
          }
        />
      </Row>
    </Stack>
  );
}
