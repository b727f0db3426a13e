import { noop } from 'es-toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** For the hint or the error under a field. */
const ROOM_BELOW = 32;

const RevealContext = createContext<(field: View) => void>(noop);

type Props = Omit<ScrollViewProps, 'onScroll'> & {
  ref?: Ref<ScrollView>;
  onScroll?(offset: number): void;
};

/** Scrolls content that may hold fields. Its buttons work with the keyboard up. */
export function FormScroll({ ref, onScroll, children, ...rest }: Props) {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  const reveal = useCallback((field: View) => {
    scroller.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, top, _w, room) =>
        field.measureInWindow((_left, y, _width, height) => {
          const covered = y + height + ROOM_BELOW - (top + room);
          const step = Math.min(covered, y - top);
          if (step > 0) {
            scroller.current?.scrollTo({ y: offset.current + step });
          }
        }),
      );
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        onScroll?.(offset.current);
      }}
      {...rest}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}

/** Gives the ref for a view that the keyboard must not cover while `isWanted`. */
export function useAboveKeyboard(isWanted: boolean) {
  const field = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (!isWanted) {
      return;
    }
    const show = () => field.current && reveal(field.current);
    if (Keyboard.isVisible()) {
      show();
    }
    const listener = Keyboard.addListener('keyboardDidShow', show);
    return () => listener.remove();
  }, [isWanted, reveal]);
  return field;
}
