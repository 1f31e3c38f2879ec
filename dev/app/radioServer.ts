// Runs the radio simulator in real time, and lets browser pages hold its handsets over a loopback WebSocket.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';
import type { Clock } from '@/lib/ports';
import { createAir } from '../radio/air';
import type { Handset, HandsetOptions } from '../radio/handset';
import { type FromPage, LISTENER, type ToPage } from './radioMessages';

const clock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms).unref();
    return () => clearTimeout(timer);
  },
};

function relay(socket: WebSocket, { manager, module }: Handset): void {
  const subscriptions = new Map<number, { remove(): void }>();
  socket.on('message', (data) => {
    const message: FromPage = JSON.parse(String(data));
    const { id } = message;
    if (message.type === 'remove') {
      subscriptions.get(id)?.remove();
      subscriptions.delete(id);
      return;
    }
    const reply =
      (type: ToPage['type']) =>
      (...args: unknown[]) =>
        socket.send(JSON.stringify({ id, type, args }));
    const target = { manager, module }[message.target];
    const args = message.args.map((arg) => (arg === LISTENER ? reply('listener') : arg));
    const result = Reflect.get(target, message.method).apply(target, args);
    if (result instanceof Promise) result.then(reply('resolve'), reply('reject'));
    else subscriptions.set(id, result);
  });
}

export async function startRadioServer() {
  const air = createAir({ clock, seed: 1 });
  const seats = new Map<string, { handset: Handset; socket?: WebSocket }>();
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');

  // A page that closes or reloads is an app that was killed.
  server.on('connection', (socket, { url = '' }) => {
    const seat = seats.get(url);
    if (!seat) return socket.close();
    if (seat.socket) seat.handset.kill();
    seat.socket = socket;
    relay(socket, seat.handset);
    socket.on('close', () => seat.socket === socket && seat.handset.kill());
  });

  return {
    /** Give a page the `radioUrl` in its DevSettings. */
    addHandset(options: HandsetOptions) {
      const handset = air.addHandset(options);
      const path = `/${randomUUID()}`;
      seats.set(path, { handset });
      return { handset, radioUrl: `ws://127.0.0.1:${(server.address() as AddressInfo).port}${path}` };
    },
    close(): void {
      server.clients.forEach((socket) => socket.terminate());
      server.close();
    },
  };
}
