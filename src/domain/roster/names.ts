// Comparing people's names.
import { removeInvisibleCharacters } from '@shared/names';
import { foldText } from '@/lib/text';
import type { Team } from '../entities';

/** Names that read the same have the same key. */
export const getNameKey = (name: string): string => foldText(removeInvisibleCharacters(name));

export const isNameTaken = (team: Team, name: string, exceptMemberId?: string): boolean =>
  team.members.some((member) => member.id !== exceptMemberId && getNameKey(member.name) === getNameKey(name));

/** Returns a function that appends " (2)", " (3)" and so on to each name that it has seen before. */
export function createNameDeduplicator(): (name: string) => string {
  const usedKeys = new Set<string>();
  return (name) => {
    const key = getNameKey(name);
    if (key === '') return '';
    let suffix = '';
    for (let count = 2; usedKeys.has(key + suffix); count++) suffix = ` (${count})`;
    usedKeys.add(key + suffix);
    return name + suffix;
  };
}
