// The handoff recorder: always dark, kept awake, with one button across its lower half.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';
import { HandoffButton } from '@/components/handoff/HandoffButton';
import { Button, EmptyState, IconButton, InlineNotices, LightStatusBar, Row } from '@/components/ui';
import { listRecordableExchanges, findRivalTap } from '@/domain/handoffs';
import { getFinishNumber } from '@/domain/race';
import { useStayAwake } from '@/hooks/useStayAwake';
import { useStores } from '@/hooks/useStores';
import { useCan, useTeam } from '@/hooks/useTeam';
import { layout, palettes, space, ThemeScope } from '@/theme';
import { TellVanButton } from '../updates/TellVanButton';
import { ExchangeFace } from './ExchangeFace';
import { ExchangeStatus } from './ExchangeStatus';
import { LastTap } from './LastTap';
import { TapQuestions } from './TapQuestions';
import { UnsavedPress } from './UnsavedPress';
import { useRecorder } from './useRecorder';

/** Only the upper half takes swipes, so that a thumb which slips on the button still records. */
const SWIPE_DISTANCE = 20;
/** A window shorter than this has no room for the runners' names beside the last tap or a warning. */
const MIN_TALL_HEIGHT = 700;

export function RecorderScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useStores();
  const team = useTeam();
  const recorder = useRecorder();
  const { exchangeNumber, tap, unsavedPress } = recorder;
  const isTall = useWindowDimensions().height >= MIN_TALL_HEIGHT;
  useStayAwake();

  const exchanges = listRecordableExchanges(team);
  const findNeighbor = (step: -1 | 1) =>
    step === 1
      ? exchanges.find((other) => other > exchangeNumber)
      : exchanges.findLast((other) => other < exchangeNumber);
  const stepBy = (step: -1 | 1) => recorder.selectExchange(findNeighbor(step) ?? exchangeNumber);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(
      ({ translationX }) => Math.abs(translationX) > SWIPE_DISTANCE && stepBy(translationX < 0 ? 1 : -1),
    );

  const canFix = useCan('correctTimes') && exchanges.length > 0;
  const openFixTime = (number: number, pressedAt?: number) =>
    navigation.navigate('FixTime', { exchangeNumber: number, pressedAt, isOverRecorder: true });
  function handleLongPress(heldMs: number) {
    const at = clock.now() - heldMs;
    recorder.setUnsavedPress({ exchangeNumber, at });
    openFixTime(exchangeNumber, at);
  }
  const isCrowded = tap !== null || (canFix && !!findRivalTap(team, exchangeNumber));
  const kind =
    exchangeNumber === 0 ? 'start' : exchangeNumber === getFinishNumber(team) ? 'finish' : 'exchange';

  return (
    <ThemeScope name="recorder">
      <LightStatusBar />
      <SafeAreaView style={styles.page}>
        <View style={styles.column}>
          <Row justify="space-between">
            <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
            {canFix && (
              <Button
                label={t('incidents.FixTime.title')}
                icon="clock-edit-outline"
                variant="text"
                tone="secondary"
                onPress={() => openFixTime(exchangeNumber)}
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
                      canStep={(step) => findNeighbor(step) !== undefined}
                      onStep={stepBy}
                      showsRunners={isTall || !isCrowded}
                    />
                    <ExchangeStatus exchangeNumber={exchangeNumber} isTarget={recorder.isTarget} />
                  </ScrollView>
                  {unsavedPress && (
                    <UnsavedPress press={unsavedPress} onRecord={() => recorder.recordTap(unsavedPress)} />
                  )}
                  {tap && (
                    <LastTap
                      tap={tap}
                      onMove={() => recorder.setStep('askExchange')}
                      onFix={canFix ? () => openFixTime(tap.record.exchangeNumber) : undefined}
                    />
                  )}
                  {tap?.step === 'settled' && <TellVanButton />}
                  <InlineNotices />
                </View>
              </GestureDetector>
              <View style={isTall ? styles.button : styles.shortButton}>
                <HandoffButton
                  label={t(`handoff.button.${kind}`)}
                  onPress={() => recorder.recordTap()}
                  onLongPress={canFix ? handleLongPress : undefined}
                />
              </View>
            </>
          )}
        </View>
      </SafeAreaView>
      {tap && tap.step !== 'undoable' && tap.step !== 'settled' && (
        <TapQuestions tap={tap} step={tap.step} recorder={recorder} />
      )}
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palettes.recorder.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: layout.maxWidth, padding: space.md },
  face: { flex: 1, gap: space.sm, marginBottom: space.md },
  faceContent: { flexGrow: 1, justifyContent: 'space-evenly', gap: space.sm },
  button: { height: '48%' },
  shortButton: { height: '42%' },
});
