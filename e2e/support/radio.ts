// `openRadioPhone` is `openPhone` for a page that holds a handset on the simulated radio. The radio runs in real
// time whatever the pages' clocks say, so leave those running: `fastForward` is fine, and `pauseAt` stalls sync.
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { startRadioServer } from '@dev/app/radioServer';
import { test as base, expect } from './fixtures';

/** Carries a page's socket outside the browser, so that `setOffline` cuts the internet and leaves the radio. */
function bypassNetwork(route) {
  const socket = new WebSocket(route.url());
  const opened = once(socket, 'open');
  route.onMessage((message) => opened.then(() => socket.send(message)));
  route.onClose(() => socket.close());
  socket.on('message', (message) => route.send(String(message)));
}

export const test = base.extend({
  /**
   * place: handsets that share one are in range. `handset.moveTo(place)` and `handset.setBluetooth(on)` change things.
   * turnedOn: false for a user who has yet to turn Bluetooth sync on.
   */
  openRadioPhone: async ({ openPhone }, provide) => {
    const server = await startRadioServer();
    await provide(
      async ({ phone, place, platform = 'ios', turnedOn = true, dev, path = '/', ...options }) => {
        const { handset, radioUrl } = server.addHandset({ platform, place });
        if (turnedOn) await phone.stores.bluetooth.getState().turnOn();
        const page = await openPhone({ phone, dev: { ...dev, radioUrl }, path: 'about:blank', ...options });
        await page.routeWebSocket(radioUrl, bypassNetwork);
        await page.goto(path);
        return { page, handset };
      },
    );
    server.close();
  },
});

/** The spec allows a sync 30 seconds. */
export const expectBadge = (page, text) =>
  expect(page.getByTestId('sync-badge')).toContainText(text, { timeout: 30_000 });
