// Short messages for the user, shown one at a time.
import { createStore } from 'zustand/vanilla';

export interface Notice {
  id: number;
  text: string;
  /** A problem stays until it is dismissed. Anything else gives way to the next notice. */
  isProblem?: boolean;
  action?: { label: string; run(): void };
}

interface NoticeState {
  /** The last one is on show. */
  notices: readonly Notice[];
  show(notice: Omit<Notice, 'id'>): void;
  dismiss(id: number): void;
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;

export function createNoticeStore() {
  let lastId = 0;
  return createStore<NoticeState>()((set) => ({
    notices: [],
    show: (notice) =>
      set(({ notices }) => ({
        notices: [
          ...notices.filter(({ isProblem, text }) => isProblem && text !== notice.text),
          { ...notice, id: ++lastId },
        ],
      })),
    dismiss: (id) => set(({ notices }) => ({ notices: notices.filter((notice) => notice.id !== id) })),
  }));
}
