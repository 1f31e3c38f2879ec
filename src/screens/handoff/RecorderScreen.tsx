// The handoff recorder: always dark, kept awake, with one button across its lower half.
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { HandoffButton } from '@/components/handoff/HandoffButton';
import { Button, EmptyState, IconButton, LightStatusBar, Row, useNoticeClearance } from '@/components/ui';
import { recordableExchanges, rivalTap } from '@/domain/handoffs';
import { finishNumber } from '@/domain/race';
import { useStayAwake } from '@/hooks/useStayAwake';
import { useStores } from '@/hooks/useStores';
import { useCan, useTeam } from '@/hooks/useTeam';
import { layout, palettes, space, ThemeScope } from '@/theme';
import type { HandoffRoutes } from '.';
import { ExchangeFace } from './ExchangeFace';
import { ExchangeStatus } from './ExchangeStatus';
import { LastTap } from './LastTap';
import { TapQuestions } from './TapQuestions';
import { UndoToast } from './UndoToast';
import { useRecorder } from './useRecorder';

/** Only the upper half takes swipes, so that a thumb which slips on the button still records. */
const SWIPE_DISTANCE = 20;
/** A window shorter than this has no room for the runners' names beside an undo or a warning. */
const ROOMY_HEIGHT = 700;

export function RecorderScreen({ route }: { route: RouteProp<HandoffRoutes, 'Recorder'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useStores();
  const team = useTeam();
  const recorder = useRecorder(route.params?.exchangeNumber);
  const { exchangeNumber, tap } = recorder;
  const { height } = useWindowDimensions();
  const isRoomy = height >= ROOMY_HEIGHT;
  useStayAwake();
  useNoticeClearance(height / 2);

  const exchanges = recordableExchanges(team);
  const neighbour = (step: -1 | 1) =>
    step === 1
      ? exchanges.find((other) => other > exchangeNumber)
      : exchanges.findLast((other) => other < exchangeNumber);
  const stepBy = (step: -1 | 1) => recorder.show(neighbour(step) ?? exchangeNumber);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(
      ({ translationX }) => Math.abs(translationX) > SWIPE_DISTANCE && stepBy(translationX < 0 ? 1 : -1),
    );

  const mayCorrect = useCan('correctTimes') && exchanges.length > 0;
  const correct = (number: number, pressedAt?: number) =>
    navigation.navigate('CorrectTime', { exchangeNumber: number, pressedAt, isOverRecorder: true });
  const isUndoable = tap?.step === 'undoable';
  const toastSaysAll = isUndoable && team.handoffs[exchangeNumber]?.id === tap.recordId;
  const isCrowded = isUndoable || !!tap?.doubt || (mayCorrect && !!rivalTap(team, exchangeNumber));
  const kind = exchangeNumber === 0 ? 'start' : exchangeNumber === finishNumber(team) ? 'finish' : 'exchange';

  return (
    <ThemeScope name="recorder">
      <LightStatusBar />
      <SafeAreaView style={styles.page}>
        <View style={styles.column}>
          <Row justify="space-between">
            <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
            {mayCorrect && (
              <Button
                label={t('handoff.correct.button')}
                icon="clock-edit-outline"
                variant="text"
                tone="secondary"
                onPress={() => correct(exchangeNumber)}
              />
            )}
          </Row>
          {exchanges.length === 0 ? (
            <EmptyState
              icon="map-outline"
              title={t('handoff.noCourse.title')}
              text={t('handoff.noCourse.text')}
            />
          ) : (
            <>
              <GestureDetector gesture={swipe} touchAction="pan-y">
                <View testID="exchange-face" collapsable={false} style={styles.face}>
                  <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.faceContent}>
                    <ExchangeFace
                      exchangeNumber={exchangeNumber}
                      canStep={(step) => neighbour(step) !== undefined}
                      onStep={stepBy}
                      showsRunners={isRoomy || !isCrowded}
                    />
                    {!toastSaysAll && (
                      <ExchangeStatus exchangeNumber={exchangeNumber} passedOver={recorder.passedOver} />
                    )}
                    {tap && (
                      <LastTap
                        tap={tap}
                        hasMovedOn={tap.exchangeNumber !== exchangeNumber}
                        onMove={() => recorder.goTo('askWhere')}
                        onCorrect={mayCorrect ? () => correct(tap.exchangeNumber) : undefined}
                      />
                    )}
                  </ScrollView>
                  {isUndoable && <UndoToast tap={tap} onUndo={recorder.undo} />}
                </View>
              </GestureDetector>
              <View style={isRoomy ? styles.button : styles.shortButton}>
                <HandoffButton
                  label={t(`handoff.button.${kind}`)}
                  onPress={recorder.record}
                  onLongPress={
                    mayCorrect ? (heldMs) => correct(exchangeNumber, clock.now() - heldMs) : undefined
                  }
                />
              </View>
            </>
          )}
        </View>
      </SafeAreaView>
      {tap && <TapQuestions tap={tap} recorder={recorder} />}
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palettes.recorder.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: layout.maxWidth, padding: space.md },
  face: { flex: 1, marginBottom: space.md },
  faceContent: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.sm },
  button: { height: '48%' },
  shortButton: { height: '42%' },
});
