// What every phone should end with, worked out from what people did. It shares no code with the app's merge.

export type Action =
  | { kind: 'tap' | 'correction'; exchange: number; at: number }
  | { kind: 'undo'; tapId: string }
  | { kind: 'summary' }
  | { kind: 'write'; cell: string; value: unknown };

export type SavedAction = Action & { id: string; logicalTimestamp: number; device: number };

export function mergeActions(actions: readonly SavedAction[], exchangeCount: number) {
  const sorted = [...actions].sort((a, b) => a.logicalTimestamp - b.logicalTimestamp || a.device - b.device);
  const undoneIds = actions.map((action) => action.kind === 'undo' && action.tapId);

  const handoffs = Array.from({ length: exchangeCount }, (_, exchange) => {
    const listRecords = (kind: 'tap' | 'correction') =>
      sorted.flatMap((action) =>
        action.kind === kind && action.exchange === exchange && !undoneIds.includes(action.id)
          ? [action]
          : [],
      );
    const [correction] = listRecords('correction').sort(
      (a, b) => b.logicalTimestamp - a.logicalTimestamp || (a.id < b.id ? -1 : 1),
    );
    const [tap] = listRecords('tap').sort((a, b) => a.at - b.at);
    return (correction ?? tap)?.at ?? null;
  });

  const cells: Record<string, unknown> = {};
  for (const action of sorted) if (action.kind === 'write') cells[action.cell] = action.value;
  return { handoffs, cells };
}
