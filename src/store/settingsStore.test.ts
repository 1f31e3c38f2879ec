import { createMemoryHost } from '@dev/testing/memoryHost';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { createNoticeStore } from './noticeStore';
import { createSettingsStore, createUserFormat } from './settingsStore';

const AFTERNOON = Date.UTC(2027, 7, 27, 13, 5);

const create12HourHost = () => ({
  ...createMemoryHost(createVirtualClock(AFTERNOON), 1),
  getSystemClockFormat: jest.fn(() => '12h'),
});

async function openSettings(host) {
  const settings = createSettingsStore(host, createNoticeStore());
  await settings.getState().load();
  return settings;
}

const formatAfternoon = (settings) => createUserFormat(settings.getState(), 'UTC').clock(AFTERNOON);

test('clock times follow the phone’s format by default', async () => {
  expect(formatAfternoon(await openSettings(create12HourHost()))).toBe('1:05pm');
});

test('an override of the clock format survives a restart', async () => {
  const host = create12HourHost();
  await (await openSettings(host)).getState().change({ clockFormat: '24h' });
  expect(formatAfternoon(await openSettings(host))).toBe('13:05');
});

test('a change of the phone’s format applies when the app returns to the foreground', async () => {
  const host = create12HourHost();
  const settings = await openSettings(host);
  host.getSystemClockFormat.mockReturnValue('24h');
  host.setForeground(true);
  expect(formatAfternoon(settings)).toBe('13:05');
});

test('units start as the locale’s', async () => {
  const settings = await openSettings({ ...create12HourHost(), localUnits: 'imperial' });
  expect(settings.getState().units).toBe('imperial');
});
