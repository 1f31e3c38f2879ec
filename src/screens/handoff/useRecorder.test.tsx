import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import { createTestTeam } from '@dev/testing/testTeam';
import { buildDeleteRecordPatch } from '@/domain/handoffs';
import { StoresContext } from '@/hooks/useStores';
import { TeamContext } from '@/hooks/useTeam';
import { i18n } from '@/i18n';
import { MINUTE_MS } from '@/lib/time';
import { useRecorder } from './useRecorder';

const [CAPTAIN, VAN_1_RUNNER, VAN_2_RUNNER] = [0, 1, 7];

/** Renders the hook 40 minutes into the race, when exchange 1 is due. */
async function renderRecorder(person) {
  const fixture = createTestTeam();
  await fixture.clock.advance(40 * MINUTE_MS);
  const phone = await fixture.phone(person);
  const Wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <StoresContext value={phone.stores}>
        <TeamContext value={useStore(phone.stores.team)}>{children}</TeamContext>
      </StoresContext>
    </I18nextProvider>
  );
  const { result } = renderHook(useRecorder, { wrapper: Wrapper });
  return {
    phone,
    result,
    advance: (ms) => act(() => fixture.clock.advance(ms)),
    tap: () => act(() => result.current.recordTap()),
    receiveTap(exchangeNumber) {
      const patch = fixture.record(exchangeNumber, fixture.clock.now());
      const { bytes } = fixture.signer.sign([patch], fixture.credentials[2]);
      return act(() => phone.replica.receiveFromServer([bytes]));
    },
  };
}

test('left open through the other van’s legs, the recorder moves to this van’s exchange', async () => {
  const { result, advance } = await renderRecorder(VAN_2_RUNNER);
  await advance(195 * MINUTE_MS);
  expect(result.current.exchangeNumber).toBe(6);
});

test('left open on a missed handoff, it moves to the next one when that is due', async () => {
  const { result, advance } = await renderRecorder(VAN_1_RUNNER);
  await advance(40 * MINUTE_MS);
  expect(result.current.exchangeNumber).toBe(2);
});

test('it stays on an exchange that the user selected', async () => {
  const { result, advance } = await renderRecorder(VAN_2_RUNNER);
  act(() => result.current.selectExchange(3));
  await advance(195 * MINUTE_MS);
  expect(result.current.exchangeNumber).toBe(3);
});

test('a tap just after a teammate’s is its duplicate', async () => {
  const { phone, advance, tap, receiveTap } = await renderRecorder(VAN_1_RUNNER);
  await receiveTap(1);
  await advance(20_000);
  await tap();
  expect(phone.team.records.at(-1)).toMatchObject({ exchangeNumber: 1, recordStatus: 'duplicate' });
});

test('a tap straight after an undo is recorded', async () => {
  const { phone, result, advance, tap } = await renderRecorder(VAN_1_RUNNER);
  await tap();
  await act(() => result.current.undoTap());
  await advance(500);
  await tap();
  expect(phone.team.records.map(({ recordStatus }) => recordStatus)).toEqual(['deleted', 'winner']);
});

test('an undo that is still being saved when its five seconds end returns to the tap’s exchange', async () => {
  const { phone, result, advance, tap } = await renderRecorder(VAN_1_RUNNER);
  await tap();
  const { undoTap } = result.current;
  await advance(5000);
  await act(undoTap);
  expect([phone.team.handoffs[1], result.current.exchangeNumber]).toEqual([null, 1]);
});

test('a tap that is deleted elsewhere no longer reads as recorded', async () => {
  const { phone, result, tap } = await renderRecorder(CAPTAIN);
  await tap();
  await act(() => phone.save([buildDeleteRecordPatch(phone.team.handoffs[1].id)]));
  expect([result.current.tap, phone.noticeTexts()]).toEqual([null, []]);
});

test.each([
  ['a lead', CAPTAIN, [1, 1]],
  ['a runner', VAN_1_RUNNER, [1, 2]],
])(
  'when %s moves a tap, a teammate’s tap of the same handoff follows if the role allows',
  async (_, person, expected) => {
    const { phone, result, tap, receiveTap } = await renderRecorder(person);
    act(() => result.current.selectExchange(2));
    await receiveTap(2);
    await tap();
    await act(() => result.current.moveTap(1));
    expect(phone.team.records.map(({ exchangeNumber }) => exchangeNumber)).toEqual(expected);
  },
);

test('undoing a moved tap returns a teammate’s tap to its own exchange', async () => {
  const { phone, result, tap, receiveTap } = await renderRecorder(CAPTAIN);
  await receiveTap(1);
  await tap();
  await act(() => result.current.moveTap(2));
  await act(() => result.current.moveTap(3));
  await act(() => result.current.undoTap());
  expect(phone.team.handoffs.filter(Boolean)).toMatchObject([{ exchangeNumber: 1 }]);
});

test('a tap that is moved to an implausible exchange is questioned there', async () => {
  const { result, tap } = await renderRecorder(VAN_1_RUNNER);
  await tap();
  await act(() => result.current.moveTap(5));
  expect(result.current.tap.warning.kind).toBe('tooEarly');
});

test('a tap that failed to save can be recorded later with its own time', async () => {
  const { phone, result, advance, tap } = await renderRecorder(VAN_1_RUNNER);
  const pressedAt = phone.host.clock.now();
  jest.spyOn(phone.host.storage, 'set').mockRejectedValueOnce(new Error('Storage is full'));
  await tap();
  await advance(3 * MINUTE_MS);
  await act(() => result.current.recordTap(result.current.unsavedPress));
  expect(phone.team.records).toMatchObject([{ exchangeNumber: 1, at: pressedAt }]);
});

test.each(['skipped', 'deleted'])('it leaves a selected exchange whose leg is %s', async (field) => {
  const { phone, result } = await renderRecorder(CAPTAIN);
  act(() => result.current.selectExchange(36));
  await act(() => phone.save([{ table: 'legs', id: phone.team.legs[35].id, set: { [field]: true } }]));
  expect(result.current.exchangeNumber).toBe(1);
});
