// The course as a timeline of legs. Only a captain sees its editing controls.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseTotals } from '@/components/course/CourseTotals';
import { Banner, Button, EmptyState, ScreenList, Stack, TabScreen, Text } from '@/components/ui';
import { isDraft } from '@/domain/course/totals';
import type { Leg } from '@/domain/entities';
import { useForecastCredit } from '@/hooks/useAccount';
import { useCan, useTeam } from '@/hooks/useTeam';
import { CourseOverview } from './CourseOverview';
import { CourseTools } from './CourseTools';
import { FinishStop, LegStop } from './Stops';

const renderLeg = ({ item }: { item: Leg }) => <LegStop leg={item} />;

export function CourseScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { race, legs } = useTeam();
  const canEdit = useCan('editCourse');
  const forecastCredit = useForecastCredit();
  const [isByHand, setIsByHand] = useState(false);
  const heading = { title: t('course.title'), subtitle: race.name };

  function typeByHand() {
    setIsByHand(true);
    navigate('LegForm', legs[0] && { legId: legs[0].id });
  }

  if (legs.every(isDraft) && !(isByHand && legs.length > 0)) {
    return (
      <TabScreen {...heading}>
        {canEdit ? (
          <EmptyState icon="map-marker-path" title={t('course.empty.title')} text={t('course.empty.text')}>
            <Button
              icon="file-import-outline"
              label={t('imports.title')}
              onPress={() => navigate('ImportCourse')}
            />
            <Button
              variant="tonal"
              icon="repeat"
              label={t('course.loops.title')}
              onPress={() => navigate('Loops')}
            />
            <Button variant="text" label={t('course.empty.byHand')} onPress={typeByHand} />
          </EmptyState>
        ) : (
          <EmptyState
            icon="map-marker-path"
            title={t('course.empty.waitingTitle')}
            text={t('course.empty.waitingText')}
          />
        )}
      </TabScreen>
    );
  }

  return (
    <TabScreen
      {...heading}
      scroll={false}
      action={canEdit && <CourseTools />}
      floating={canEdit ? { label: t('course.addLeg'), onPress: () => navigate('LegForm') } : undefined}
    >
      <ScreenList
        gap="none"
        data={legs}
        renderItem={renderLeg}
        initialNumToRender={6}
        windowSize={7}
        ListHeaderComponent={
          <Stack>
            <CourseOverview />
            <CourseTotals legs={legs} />
            {canEdit && !legs.some((leg) => isDraft(leg) || leg.runnerId) && <RosterNext />}
          </Stack>
        }
        ListFooterComponent={
          <>
            <FinishStop />
            {!!forecastCredit && (
              <Text variant="small" tone="faint" align="center">
                {forecastCredit}
              </Text>
            )}
          </>
        }
      />
    </TabScreen>
  );
}

function RosterNext() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isAlone = useTeam().members.length === 1;
  function onPress() {
    navigate('Tabs', { screen: 'Roster' });
    if (isAlone) navigate('PasteRunners');
  }
  return (
    <Banner
      tone="success"
      title={t('course.next.title')}
      text={t('course.next.text')}
      action={{ label: t(isAlone ? 'course.next.add' : 'course.next.assign'), onPress }}
    />
  );
}
