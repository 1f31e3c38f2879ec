// What every phone should end with, worked out from what people did. It shares no code with the app's merge.

export type Act =
  | { what: 'tap' | 'correction'; exchange: number; at: number }
  | { what: 'undo'; of: string }
  | { what: 'write'; cell: string; value: unknown };

export type Deed = Act & { id: string; logicalTimestamp: number; device: number };

export function plainMerge(deeds: readonly Deed[], exchanges: number) {
  const inOrder = [...deeds].sort((a, b) => a.logicalTimestamp - b.logicalTimestamp || a.device - b.device);
  const undone = deeds.map((deed) => deed.what === 'undo' && deed.of);

  const handoffs = Array.from({ length: exchanges }, (_, exchange) => {
    const times = (what: 'tap' | 'correction') =>
      inOrder.flatMap((deed) =>
        deed.what === what && deed.exchange === exchange && !undone.includes(deed.id) ? [deed] : [],
      );
    const [correction] = times('correction').sort(
      (a, b) => b.logicalTimestamp - a.logicalTimestamp || (a.id < b.id ? -1 : 1),
    );
    const [tap] = times('tap').sort((a, b) => a.at - b.at);
    return (correction ?? tap)?.at ?? null;
  });

  const cells: Record<string, unknown> = {};
  for (const deed of inOrder) if (deed.what === 'write') cells[deed.cell] = deed.value;
  return { handoffs, cells };
}
