import { act, renderHook } from '@testing-library/react-native';
import { useStore } from 'zustand';
import { createTestTeam } from '@dev/testing/testTeam';
import { StoresContext } from '@/hooks/useStores';
import { TeamContext } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { useRecorder } from './useRecorder';

const [VAN_1, VAN_2] = [1, 7];

async function openRecorder(person) {
  const { clock, phone: phoneOf } = createTestTeam();
  const phone = await phoneOf(person);
  const Wrapper = ({ children }) => (
    <StoresContext value={phone.stores}>
      <TeamContext value={useStore(phone.stores.team)}>{children}</TeamContext>
    </StoresContext>
  );
  const { result } = renderHook(() => useRecorder(undefined), { wrapper: Wrapper });
  async function wait(minutes) {
    for (let minute = 0; minute < minutes; minute++) await act(() => clock.advance(MINUTE_MS));
  }
  return { phone, clock, result, wait };
}

test('left open through the other van’s legs, the recorder is at this van’s exchange when that is due', async () => {
  const { phone, result, wait } = await openRecorder(VAN_2);
  await wait(235);
  await act(() => result.current.record());
  expect(phone.team.records).toMatchObject([{ exchangeNumber: 6 }]);
});

test('it waits for this van’s own runner, however late', async () => {
  const { result, wait } = await openRecorder(VAN_1);
  await wait(90);
  expect(result.current.exchangeNumber).toBe(1);
});

test('it stays on an exchange that the user went to', async () => {
  const { result, wait } = await openRecorder(VAN_2);
  act(() => result.current.show(3));
  await wait(235);
  expect(result.current.exchangeNumber).toBe(3);
});

test('an undo that is still being saved when its five seconds end goes back to the tap’s exchange', async () => {
  const { phone, clock, result } = await openRecorder(VAN_1);
  await act(() => result.current.record());
  const { undo } = result.current;
  await act(() => clock.advance(5000));
  await act(undo);
  expect([phone.team.handoffs[1], result.current.exchangeNumber]).toEqual([null, 1]);
});
