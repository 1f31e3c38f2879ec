// The practice race's own controls: take a teammate's phone, jump to a stage of the race, or leave.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Banner,
  DetailScreen,
  Field,
  type IconName,
  ListGroup,
  ListRow,
  Loading,
  Section,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import type { PracticeStage } from '@/store/practice/stages';
import { getVanTone } from '@/theme';
import { useConfirmReset } from './useConfirmReset';

const STAGE_ICONS: [PracticeStage, IconName][] = [
  ['beforeStart', 'timer-sand'],
  ['underWay', 'run'],
  ['night', 'weather-night'],
  ['finish', 'flag-checkered'],
];

export function PracticeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const confirmReset = useConfirmReset();
  const stores = useStores();
  const { members } = useTeam();
  const vans = [...new Set(members.map(({ van }) => van))].sort();
  const me = useMe();
  const [isBusy, setIsBusy] = useState(false);

  async function thenShowRace(work: () => Promise<void>) {
    setIsBusy(true);
    await work();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function resetRace(stage: PracticeStage) {
    if (await confirmReset()) await thenShowRace(() => stores.practice.reset(stage));
  }

  async function viewAs(memberId: string) {
    await stores.practice.viewAs(memberId);
    const viewer = stores.team.getState().me;
    const words = {
      name: format.name(viewer),
      role: format.role(viewer.role).toLowerCase(),
    };
    stores.notices.getState().show({ text: t('practice.viewAs.done', words) });
  }

  if (isBusy) {
    return (
      <DetailScreen title={t('practice.title')}>
        <Loading />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen title={t('practice.title')}>
      <Banner text={t('practice.about')} />
      <Section title={t('practice.stages.title')}>
        <ListGroup>
          {STAGE_ICONS.map(([stage, icon]) => (
            <ListRow
              key={stage}
              icon={icon}
              title={t(`practice.stages.${stage}.title`)}
              detail={t(`practice.stages.${stage}.detail`)}
              onPress={() => resetRace(stage)}
            />
          ))}
        </ListGroup>
      </Section>
      <ListGroup>
        <ListRow
          icon="exit-to-app"
          tone="accent"
          title={t('practice.leave.title')}
          detail={t('practice.leave.detail')}
          onPress={stores.team.getState().close}
        />
      </ListGroup>
      <Section title={t('practice.viewAs.title')}>
        <Text tone="secondary">{t('practice.viewAs.text')}</Text>
        {vans.map((van) => (
          <Field key={van} label={format.van(van)}>
            <ListGroup>
              {members
                .filter((member) => member.van === van && member.hasAccount)
                .map((member) => (
                  <ListRow
                    key={member.id}
                    left={<Avatar name={member.name} tone={getVanTone(van)} size={36} />}
                    title={format.name(member)}
                    detail={format.role(member.role)}
                    checked={member.id === me.id}
                    onPress={() => thenShowRace(() => viewAs(member.id))}
                  />
                ))}
            </ListGroup>
          </Field>
        ))}
      </Section>
    </DetailScreen>
  );
}
