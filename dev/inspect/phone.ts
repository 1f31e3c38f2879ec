import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Team, Van } from '@/domain/entities';
import { getExchange } from '@/domain/exchange';
import { getLegRunner } from '@/domain/race';
import { projectTeam } from '@/projection';
import { listVanStops } from '@/raceDay';
import { createMemoryHost } from '../testing/memoryHost';
import { restoreHost } from '../testing/storedPhone';
import { bootPhone } from '../testing/testTeam';
import { createVirtualClock } from '../testing/virtualClock';
import type { Inspector } from './inspector';

const entriesSchema = z.record(z.string(), z.string());
const storedPhoneSchema = z.object({ storage: entriesSchema, keychain: entriesSchema });

function readStoredPhone(file: string) {
  try {
    return storedPhoneSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
  } catch {
    return null;
  }
}

const describeLegs = (team: Team) =>
  projectTeam(team).legs.map(({ number, skipped, actualArrivalAt, bestArrivalAt }) => {
    const { name, note, driveMin, incoming } = getExchange(team, number);
    return {
      number,
      distanceKm: incoming?.distanceKm ?? null,
      runner: getLegRunner(team, incoming)?.name ?? null,
      endName: name,
      endNote: note,
      driveMin,
      skipped,
      actualArrivalAt,
      bestArrivalAt,
    };
  });

const describeStops = (team: Team, van: Van) =>
  listVanStops(team, van).map(({ exchange, drive, leaveByAt }) => ({
    exchange: exchange.number,
    driveMin: drive.minutes,
    leaveByAt,
  }));

export const inspect: Inspector = async (file) => {
  const stored = readStoredPhone(file);
  if (!stored)
    return [{ error: `${file} is not a stored phone. It must be JSON with "storage" and "keychain".` }];
  const phone = await bootPhone(restoreHost(createMemoryHost(createVirtualClock(Date.now()), file), stored));
  const { replica, team } = phone.stores.team.getState();
  if (!replica) return [{ error: phone.noticeTexts()[0] ?? 'No team is open on this phone.' }];
  const vans = { 1: describeStops(team, 1), 2: describeStops(team, 2) };
  return [{ unsent: replica.listUnsent().length, legs: describeLegs(team), vans }];
};
