import type { Team } from '@/domain/entities';

/** A team is never changed in place, so what follows from one is worked out once and kept as long as it is. */
export function cachePerTeam<T extends object>(derive: (team: Team) => T): (team: Team) => T {
  const cache = new WeakMap<Team, T>();
  return (team) => {
    const value = cache.get(team) ?? derive(team);
    cache.set(team, value);
    return value;
  };
}
