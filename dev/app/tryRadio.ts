// Three phones of one team side by side in a browser, on the simulated radio and with no server.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import sirv from 'sirv';
import { MINUTE_MS } from '@/lib/time';
import { createTestTeam } from '../testing/testTeam';
import { exportApp } from '../web/build';
import { startRadioServer } from './radioServer';

const PEOPLE = [0, 1, 6];
const PLACES = ['van 1', 'van 2'];

async function listen(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

const page =
  (html: string): RequestListener =>
  (_, response) =>
    response.setHeader('content-type', 'text/html; charset=utf-8').end(html);

const checkbox = (name: string, label: string, isChecked: boolean) =>
  `<label><input type="checkbox" name="${name}" ${isChecked ? 'checked' : ''}> ${label}</label>`;

async function main(): Promise<void> {
  console.log('Building the development entry…');
  const folder = await exportApp('development');
  const files = sirv(folder, { dotfiles: true });
  const radio = await startRadioServer();
  const team = createTestTeam({ race: { startAt: Date.now() - 35 * MINUTE_MS } });

  /** Each phone has a port of its own, and so its own storage. */
  async function addPhone(person: number): Promise<string> {
    const phone = await team.phone(person);
    await phone.stores.bluetooth.getState().turnOn();
    const { name, van } = phone.stores.team.getState().me;
    const { handset, radioUrl } = radio.addHandset({ platform: 'android', place: `van ${van}` });
    const stored = Object.fromEntries([
      ...phone.host.storage.data,
      ...phone.host.secrets,
      ['radioUrl', radioUrl],
    ]);
    const setup = `<script>
      legworkDev = ${JSON.stringify({ radioUrl })};
      if (localStorage.radioUrl !== legworkDev.radioUrl) {
        localStorage.clear();
        Object.assign(localStorage, ${JSON.stringify(stored)});
      }
    </script></head>`;
    const app = page(readFileSync(join(folder, 'index.html'), 'utf8').replace('</head>', () => setup));

    const url = await listen((request, response) => {
      const { pathname, searchParams } = new URL(request.url ?? '/', url);
      if (pathname !== '/handset') return (pathname === '/' ? app : files)(request, response);
      handset.setBluetooth(searchParams.has('bluetooth'));
      handset.moveTo(...PLACES.filter((place) => searchParams.has(place)));
      response.writeHead(204).end();
    });
    return `<form action="${url}/handset" onchange="this.submit()"><h3>${name}</h3>
      <p>${checkbox('bluetooth', 'Bluetooth', true)}
      ${PLACES.map((place) => checkbox(place, `Near ${place}`, place === `van ${van}`)).join(' ')}</p>
      <iframe title="${name}" src="${url}" width="390" height="780"
        allow="screen-wake-lock; clipboard-read; clipboard-write; web-share"></iframe></form>`;
  }

  const phones = await Promise.all(PEOPLE.map(addPhone));
  const body = `<body style="display: flex; gap: 24px; font-family: sans-serif">${phones.join('')}</body>`;
  console.log(
    `Open ${await listen(page(`<!doctype html><title>Legwork on a simulated radio</title>${body}`))}`,
  );
}

void main();
