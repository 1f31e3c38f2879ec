// Recording and fixing a time, through the app's screens.
import { fireEvent, screen } from '@testing-library/react-native';
import { enterText, press, renderApp, runAndSettle } from '@dev/testing/renderApp';
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { Dialog } from '@/components/ui';
import { MINUTE_MS } from '@/lib/time';

const [RUNNER, VAN_LEAD] = [1, 2];
const getInstant = (minute) => RACE_START + minute * MINUTE_MS;

/** Each leg takes 39:28. `taps` holds the exchange and minute of each tap that a teammate has made. */
async function openRecorder({ person = VAN_LEAD, minute = 40, legs = 12, taps = [], services } = {}) {
  const fixture = createTestTeam({ people: 4, legs });
  for (const [exchangeNumber, tapMinute] of taps)
    fixture.signer.sign([fixture.record(exchangeNumber, getInstant(tapMinute))], fixture.credentials[3]);
  await fixture.clock.advance(minute * MINUTE_MS);
  const phone = await fixture.phone(person, services);
  await renderApp(phone);
  await press('Record a handoff');
  return phone;
}

describe('recording', () => {
  test('one tap stores the phone’s time', async () => {
    const phone = await openRecorder({ person: RUNNER });
    await press('Handoff now');
    expect(phone.team.handoffs[1]).toMatchObject({ kind: 'tap', at: getInstant(40) });
    expect(screen.getByText('Exchange 1 recorded at 06:40:00')).toBeTruthy();
  });

  test('the button’s label does not grow with the system’s text size', async () => {
    await openRecorder();
    expect(screen.getByText('Handoff now')).toHaveProp('maxFontSizeMultiplier', 1);
  });

  test('a runner with two legs in a row is named once', async () => {
    await openRecorder({ legs: [{ runner: 0 }, { runner: 0 }] });
    expect(screen.getByText('Comes in and runs on')).toBeTruthy();
    expect(screen.queryByText('Going out')).toBeNull();
  });

  test('Undo still works after the recorder is closed', async () => {
    const phone = await openRecorder({ person: RUNNER });
    await press('Handoff now');
    await press('Close');
    await press('Undo');
    expect(phone.team.handoffs[1]).toBeNull();
  });

  test('both questions about a tap share one dialog', async () => {
    const phone = await openRecorder({ person: RUNNER });
    await press('Next exchange');
    await press('Handoff now');
    const dialog = screen.UNSAFE_getByType(Dialog);
    await press('No, wrong exchange');
    expect(screen.UNSAFE_getByType(Dialog) === dialog).toBe(true);
    await press('Exchange 1 · end of leg 1');
    expect(phone.team.records).toMatchObject([{ exchangeNumber: 1, at: getInstant(40) }]);
  });

  test.each([
    [700, 'winner'],
    [2000, 'deleted'],
  ])(
    'a press on the question’s Undo %d ms after the tap leaves it as %s',
    async (delayMs, expectedStatus) => {
      const phone = await openRecorder({ minute: 80, person: RUNNER });
      await press('Handoff now');
      await runAndSettle(() => phone.host.clock.advance(delayMs));
      await press('Undo the tap');
      expect(phone.team.records).toMatchObject([{ recordStatus: expectedStatus }]);
    },
  );

  test('the time of a cancelled long press can still be recorded', async () => {
    const phone = await openRecorder();
    await runAndSettle(() => fireEvent(screen.getByText('Handoff now'), 'longPress'));
    await press('Back');
    await press('Record it');
    expect(phone.team.handoffs[1]).toMatchObject({ kind: 'tap', at: getInstant(40) - 900 });
  });
});

describe('fixing a time', () => {
  test('a runner is not offered it', async () => {
    await openRecorder({ person: RUNNER });
    expect(screen.queryByText('Fix a time')).toBeNull();
  });

  test('on a 12-hour phone at 1:15pm, the digits 105 are 1:05pm', async () => {
    const services = { getSystemClockFormat: () => '12h' };
    const phone = await openRecorder({ minute: 435, taps: [[10, 390]], services });
    await press('Fix a time');
    await enterText('Time', '105');
    await press('Save');
    expect(phone.team.handoffs[11]).toMatchObject({ kind: 'correction', at: getInstant(425) });
  });

  test('a shortcut sets a tap back by two minutes', async () => {
    const phone = await openRecorder();
    await press('Handoff now');
    await press('Fix a time');
    await press('2 min earlier');
    await press('Save');
    expect(phone.team.handoffs[1].at).toBe(getInstant(38));
  });

  test('a time that was only heard is stored as such', async () => {
    const phone = await openRecorder();
    await press('Fix a time');
    await enterText('Time', '638');
    await press('Heard by phone or radio');
    await press('Save');
    expect(phone.team.handoffs[1]).toMatchObject({ kind: 'heard', at: getInstant(38) });
  });

  test('a record from a clock that is a day fast is corrected to the same time on the right day', async () => {
    const phone = await openRecorder({ minute: 45, taps: [[1, 40 + 24 * 60]] });
    await press('Previous exchange');
    await press('Fix a time');
    await enterText('Time', '06:40:00');
    await press('Save');
    expect(phone.team.handoffs[1].at).toBe(getInstant(40));
  });

  test('a time before the start is questioned', async () => {
    const phone = await openRecorder();
    await press('Fix a time');
    await enterText('Time', '540');
    await press('Save');
    expect(screen.getByText(/05:40 puts Exchange 1 before your start/)).toBeTruthy();
    expect(phone.team.records).toEqual([]);
  });

  async function moveFromExchange2() {
    await press('Fix a time');
    await press('Wrong exchange');
    await press('Save');
  }

  test('one move corrects two taps at the same wrong exchange', async () => {
    const phone = await openRecorder({
      minute: 45,
      taps: [
        [2, 40],
        [2, 40.5],
      ],
    });
    await press('Previous exchange');
    await moveFromExchange2();
    expect(phone.team.records.map(({ exchangeNumber }) => exchangeNumber)).toEqual([1, 1]);
  });

  test('a van lead’s undo of a move also restores the estimates that expired with it', async () => {
    const phone = await openRecorder();
    const listKinds = () => phone.team.handoffs.slice(1, 3).map((handoff) => handoff?.kind);
    await press('Next exchange');
    await press('Handoff now');
    await press('Record both');
    await moveFromExchange2();
    expect(listKinds()).toEqual(['tap', undefined]);
    await press('Undo');
    expect(listKinds()).toEqual(['estimate', 'tap']);
  });
});
