// Comparing people's names.
import { hasVisibleText, removeInvisibleCharacters } from '@shared/names';
import { foldText } from '@/lib/text';
import type { Team } from '../entities';

/** Names that read the same have the same key. */
export const getNameKey = (name: string): string => foldText(removeInvisibleCharacters(name));

export const isNameTaken = (team: Team, name: string, exceptMemberId?: string): boolean =>
  team.members.some((member) => member.id !== exceptMemberId && getNameKey(member.name) === getNameKey(name));

/**
 * Returns a function that makes each `name` differ from the earlier ones: it uses `alternativeName` if that is free,
 * and otherwise appends " (2)", " (3)" and so on.
 */
export function createNameDeduplicator(): (name: string, alternativeName: string) => string {
  const usedKeys = new Set(['']);
  const isFree = (name: string) => !usedKeys.has(getNameKey(name));
  return (name, alternativeName) => {
    let uniqueName = [name, alternativeName].find(isFree) ?? name;
    if (!hasVisibleText(uniqueName)) return '';
    for (let count = 2; !isFree(uniqueName); count++) uniqueName = `${name} (${count})`;
    usedKeys.add(getNameKey(uniqueName));
    return uniqueName;
  };
}
