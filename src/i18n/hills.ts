// A leg's gain and loss, as text.
import type { Leg } from '@/domain/entities';
import { i18n } from '.';
import type { Format } from './format';

export type Hills = Pick<Leg, 'gainM' | 'lossM'>;

interface HeightChange {
  direction: 'gain' | 'loss';
  heightM: number;
}

/** The gain and then the loss. A zero is omitted, because it can also mean that no figure was entered. */
export function listHeightChanges({ gainM, lossM }: Hills): HeightChange[] {
  const changes: HeightChange[] = [
    { direction: 'gain', heightM: gainM },
    { direction: 'loss', heightM: lossM },
  ];
  return changes.filter(({ heightM }) => heightM > 0);
}

/** "310 m up". */
export const describeHeightChange = ({ direction, heightM }: HeightChange, format: Format): string =>
  i18n.t(`course.card.${direction}`, { height: format.height(heightM) });
