// Updates by text message and QR code, for the open team. Each function rejects with a SaveError.
import { getOtherVan } from '@/raceDay/vanChange';
import { createDeliveryTest } from '@/sync/bluetooth/delivery';
import { SaveError } from '@/sync/drafting';
import { applyUpdate, createUpdateLink, type UpdateResult } from '@/sync/update';
import type { Stores } from '..';
import { createUserFormat } from '../settingsStore';
import { formatUpdateLine } from './updateLine';

export interface PreparedUpdate {
  text: string;
  /** How many changes did not fit. */
  omittedCount: number;
}

function getOpenTeam(stores: Stores) {
  const { replica, team, me } = stores.team.getState();
  if (!replica) throw new SaveError('closed');
  return { replica, team: stores.clockSkews.getState().attachTo(team), me };
}

/** Null if there is nothing to send. */
export async function createUpdateText(stores: Stores): Promise<PreparedUpdate | null> {
  const { clock, diagnostics } = stores;
  const { replica, team, me } = getOpenTeam(stores);
  const otherVan = getOtherVan(team, me.van);
  const { peers } = stores.bluetooth.getState().status;
  const isDelivered = otherVan === null ? undefined : createDeliveryTest(team, peers, otherVan);
  // If the other van holds everything, the text is for a phone that Bluetooth has not reached.
  const update = (await createUpdateLink(replica, isDelivered)) ?? (await createUpdateLink(replica));
  if (!update) return null;
  const format = createUserFormat(stores.settings.getState(), team.race.timeZone);
  const text = `${formatUpdateLine(team, me.van, clock.now(), format)} ${update.link}`;
  diagnostics.logEvent('update.created', { length: text.length, omittedCount: update.omittedCount });
  return { text, omittedCount: update.omittedCount };
}

/** A QR code replaces a radio that has failed, so it assumes that Bluetooth has delivered nothing. */
export async function createUpdateCode(stores: Stores): Promise<PreparedUpdate | null> {
  const update = await createUpdateLink(getOpenTeam(stores).replica);
  return update && { text: update.link, omittedCount: update.omittedCount };
}

export async function receiveUpdate(stores: Stores, text: string): Promise<UpdateResult> {
  const result = await applyUpdate(getOpenTeam(stores).replica, text);
  const { logEvent } = stores.diagnostics;
  if (result.status === 'rejected') {
    logEvent('update.rejected', { errorCode: result.errorCode });
    return result;
  }
  logEvent('update.applied', { changeCount: result.newChanges.length });
  const { attachTo } = stores.clockSkews.getState();
  return { ...result, before: attachTo(result.before), after: attachTo(result.after) };
}
