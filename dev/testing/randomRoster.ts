// A seeded team with a hilly course, mixed efforts, wishes and pins, for the order suggestion's test and benchmark.
import type { Team } from '@/domain/entities';
import { seeded } from './seeded';

/** Replaces the course figures, efforts and wishes of `team`. Each runner is pinned with probability `pinShare`. */
export function randomizeRoster(team: Team, seed: number, pinShare = 0): Team {
  const { below, fraction, pick } = seeded(seed);
  const legs = team.legs.map((leg) => ({
    ...leg,
    distanceKm: 4 + below(100) / 10,
    gainM: below(300),
    lossM: below(400),
    typedTempC: 8 + below(22),
  }));
  const meanKm = (9 * legs.length) / team.members.length;
  const members = team.members.map((member) => ({
    ...member,
    isPinned: fraction() < pinShare,
    fitness: member.fitness && { ...member.fitness, durationSec: 2200 + below(2000) },
    preferences: {
      maxKm: fraction() < 0.3 ? meanKm * (0.7 + 0.4 * fraction()) : null,
      avoidsClimbs: fraction() < 0.25,
      avoidsDescents: fraction() < 0.25,
      rideWithId: fraction() < 0.5 ? pick(team.members.filter(({ id }) => id !== member.id)).id : null,
    },
  }));
  return { ...team, legs, members, membersById: new Map(members.map((member) => [member.id, member])) };
}
