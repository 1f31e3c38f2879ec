// The rotation, with each runner's place in it open to change.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Unavailable } from '@/components/roster/Unavailable';
import {
  Avatar,
  Banner,
  FormScreen,
  ListGroup,
  ListRow,
  type PickerOption,
  PickerSheet,
  Section,
  Segmented,
  Text,
  TextDisc,
} from '@/components/ui';
import type { Member, Van } from '@/domain/entities';
import {
  legsAt,
  rotationPatches,
  usualRunners,
  usualVanCount,
  vanAt,
  withPlace,
} from '@/domain/roster/rotation';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useCan, useSave, useTeam } from '@/hooks/useTeam';
import { legsText, terrainText } from '@/i18n/roster';
import { vanTone } from '@/theme';

export function RunningOrderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const canEdit = useCan('editRoster');
  const { reached } = useProjection();
  const [chosenOrder, setOrder] = useState<string[]>();
  const [chosenVanCount, setVanCount] = useState<Van>();
  const [moving, setMoving] = useState<Member>();
  if (!canEdit) return <Unavailable title={t('roster.order.title')} lost="role" />;

  const runners = chosenOrder?.flatMap((id) => team.membersById.get(id) ?? []) ?? usualRunners(team);
  const order = runners.map(({ id }) => id);
  const others = team.members.filter(({ id }) => !order.includes(id));
  const vanCount = chosenVanCount ?? usualVanCount(runners.length);
  const places = runners.map((runner, place) => {
    const legs = legsAt(team, place, runners.length);
    const van = vanAt(place, runners.length, vanCount);
    const detail = `${legsText(legs, format)}\n${terrainText(legs, format)}`.trim();
    return { runner, van, detail, left: <TextDisc text={`${place + 1}`} tone={vanTone(van)} size={40} /> };
  });

  const optionsFor = ({ id }: Member): PickerOption<number | null>[] => [
    ...places.map(({ runner, detail, left }, value) => ({
      value,
      label: t('roster.order.placeOf', { place: value + 1, name: format.name(runner) }),
      detail,
      left,
    })),
    order.includes(id)
      ? {
          value: null,
          icon: 'steering',
          label: t('roster.order.notRunning'),
          detail: t('roster.order.driver'),
        }
      : { value: order.length, icon: 'plus', label: t('roster.order.place', { place: order.length + 1 }) },
  ];

  async function apply() {
    if (await save(rotationPatches(team, runners, vanCount), t('roster.order.done'))) navigation.goBack();
  }

  return (
    <FormScreen
      title={t('roster.order.title')}
      saveLabel={t('roster.order.apply')}
      saveDisabled={runners.length === 0}
      isDirty={!!chosenOrder || !!chosenVanCount}
      onSave={apply}
    >
      {reached > 0 && <Banner text={t('roster.order.underWay')} />}
      <Text tone="secondary">{t('roster.order.intro')}</Text>
      <Segmented<Van>
        label={t('roster.order.vans')}
        options={[
          { value: 1, label: t('roster.order.oneVan') },
          { value: 2, label: t('roster.order.twoVans') },
        ]}
        value={vanCount}
        onChange={setVanCount}
      />
      {[...new Set(places.map(({ van }) => van))].map((van) => (
        <Section key={van} title={format.van(van)}>
          <ListGroup>
            {places
              .filter((place) => place.van === van)
              .map(({ runner, detail, left }) => (
                <ListRow
                  key={runner.id}
                  title={format.name(runner)}
                  detail={detail}
                  left={left}
                  onPress={() => setMoving(runner)}
                />
              ))}
          </ListGroup>
        </Section>
      ))}
      {others.length > 0 && (
        <Section title={t('roster.order.notRunning')}>
          <ListGroup>
            {others.map((member) => (
              <ListRow
                key={member.id}
                title={format.name(member)}
                left={<Avatar name={member.name} tone="secondary" size={40} />}
                onPress={() => setMoving(member)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {moving && (
        <PickerSheet
          title={t('roster.order.placeFor', { name: format.name(moving) })}
          options={optionsFor(moving)}
          value={order.indexOf(moving.id)}
          onPick={(place) => setOrder(withPlace(order, moving.id, place))}
          onClose={() => setMoving(undefined)}
        />
      )}
    </FormScreen>
  );
}
