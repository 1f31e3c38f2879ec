// Short messages for the user. At most two are visible: the latest with an action, and the latest without.
import { createStore } from 'zustand/vanilla';

export const NOTICE_DURATION_MS = 5000;

export interface Notice {
  id: number;
  text: string;
  /** A problem stays until it is dismissed. */
  isProblem?: boolean;
  /** Only another notice with an action replaces this one, so a message never takes away an Undo. */
  action?: { label: string; run(): void };
}

interface NoticeState {
  /** Oldest first. */
  notices: readonly Notice[];
  show(notice: Omit<Notice, 'id'>): void;
  dismiss(id: number): void;
  /** For a problem that is over. */
  dismissByText(text: string): void;
  dismissActions(): void;
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;

const isKeptAfter = (earlier: Notice, next: Omit<Notice, 'id'>): boolean =>
  earlier.isProblem ? earlier.text !== next.text : !!earlier.action && !next.action;

/** From top to bottom. The action is last, so that its button does not move when a message appears. */
export const listVisibleNotices = (notices: readonly Notice[]): Notice[] =>
  [notices.findLast(({ action }) => !action), notices.findLast(({ action }) => action)].filter(
    (notice) => notice !== undefined,
  );

export function createNoticeStore() {
  let lastId = 0;
  return createStore<NoticeState>()((set, get) => ({
    notices: [],
    show: (notice) =>
      set(({ notices }) => ({
        notices: [...notices.filter((earlier) => isKeptAfter(earlier, notice)), { ...notice, id: ++lastId }],
      })),
    dismiss: (id) => set(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) })),
    dismissByText(text) {
      const notice = get().notices.find((shown) => shown.text === text);
      if (notice) get().dismiss(notice.id);
    },
    dismissActions: () => set(({ notices }) => ({ notices: notices.filter(({ action }) => !action) })),
  }));
}
