// The legs in running order, and the standing of every handoff record along them.
import { judgeExchange } from '@shared/winner';
import type { Handoff, Leg, Team } from '@/domain/entities';
import { isWithdrawn } from '@/domain/handoffs';
import { addTo } from '@/lib/collections';
import { resolveRunner } from './roster';
import type { Rows } from './rows';

type Judged = Omit<Handoff, 'exchangeNumber'> & { stamp: number };
type Weather = Partial<Pick<Leg, 'typedTempC' | 'forecastTempC' | 'forecastFetchedAt'>>;

function recordsByLeg(rows: Rows): Map<string | null, Judged[]> {
  const records = [...rows.handoffs].map(([id, row]) => ({ id, ...row }));
  const groups = new Map<string | null, typeof records>();
  for (const record of records) addTo(groups, record.legId, record);
  return new Map([...groups].map(([legId, group]) => [legId, judgeExchange(group)]));
}

/** The stamp at which a leg was first known to be over, or Infinity while it is not. */
function finishedAtStamp(records: Judged[] = []): number {
  const real = records.filter((record) => record.kind !== 'estimate' && !isWithdrawn(record));
  return real.reduce((first, { stamp }) => Math.min(first, stamp), Infinity);
}

/** A finished leg keeps the temperature it had. */
function weatherByLeg(rows: Rows, byLeg: Map<string | null, Judged[]>): Map<string, Weather> {
  const weather = new Map<string, Weather>();
  for (const { stamp, patch } of rows.temperatures) {
    if (stamp < finishedAtStamp(byLeg.get(patch.id)))
      weather.set(patch.id, { ...weather.get(patch.id), ...patch.set });
  }
  return weather;
}

export function deriveCourse(rows: Rows): Pick<Team, 'legs' | 'handoffs' | 'records'> {
  const byLeg = recordsByLeg(rows);
  const weather = weatherByLeg(rows, byLeg);
  const legs = [...rows.legs]
    // One phone may delete a leg while another records it. The tap wins.
    .filter(([id, { deleted }]) => !deleted || finishedAtStamp(byLeg.get(id)) < Infinity)
    .sort(([aId, a], [bId, b]) => a.position - b.position || (aId < bId ? -1 : 1))
    .map(([id, { deleted, ...row }], index): Leg => {
      const { typedTempC = null, forecastTempC = null, forecastFetchedAt = null } = weather.get(id) ?? {};
      const runnerId = resolveRunner(rows, row.runnerId);
      // The id comes first: V8 gives a literal that opens with a spread a shape of its own, which slows every reader.
      return { id, number: index + 1, ...row, runnerId, typedTempC, forecastTempC, forecastFetchedAt };
    });

  const byExchange = [null, ...legs.map(({ id }) => id)].map((legId, exchangeNumber) =>
    (byLeg.get(legId) ?? []).map(({ id, at, kind, standing, device, madeAt }): Handoff => ({
      id,
      legId,
      exchangeNumber,
      at,
      kind,
      standing,
      device,
      madeAt,
    })),
  );
  const handoffs = byExchange.map((records) => records.find(({ standing }) => standing === 'winner') ?? null);
  return { legs, handoffs, records: byExchange.flat() };
}
