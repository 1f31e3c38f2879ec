import { useRef } from 'react';
import { type ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** For the field's error and the button that follows it. */
const ROOM_BENEATH = 96;

/**
 * When the keyboard shortens a page, Android shows the focused field flush against it, and iOS may not show it at all.
 * `page` goes on a scroll view, and `content` is the ref of the one view that fills it.
 */
export function useFieldInView() {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const last = useRef({ scrollY: 0, height: 0 });

  const handlers: ScrollViewProps = {
    scrollEventThrottle: 100,
    onScroll: ({ nativeEvent }) => void (last.current.scrollY = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const hasShrunk = layout.height > 0 && layout.height < last.current.height;
      last.current.height = layout.height;
      if (!hasShrunk || !content.current) return;
      // A browser has no such call, and shows the field by itself.
      TextInput.State.currentlyFocusedInput?.()?.measureLayout(content.current, (_x, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_BENEATH - layout.height);
        if (y > last.current.scrollY) ref.current?.scrollTo({ y });
      });
    },
  };
  return { page: { ref, ...handlers }, content };
}
