import { createContext, useRef, useState } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export const FieldViews = createContext(new Map<string, View | null>());

/** Knows where each field of a long form is, including those with no keyboard. */
export function useFieldFinder() {
  const scrollRef = useRef<ScrollView>(null);
  const formRef = useRef<View>(null);
  const [views] = useState(() => new Map<string, View | null>());
  const animated = !useReducedMotion();

  const topOf = (name: string) =>
    new Promise<number>(resolve => {
      const view = views.get(name);
      const unknown = () => resolve(Infinity);
      return view && formRef.current
        ? view.measureLayout(formRef.current, (_, top) => resolve(top), unknown)
        : unknown();
    });

  async function scrollToFirst(names: string[]) {
    Keyboard.dismiss();
    const y = Math.min(...(await Promise.all(names.map(topOf))));
    scrollRef.current?.scrollTo({ y: Number.isFinite(y) ? y : 0, animated });
  }

  return { scrollRef, formRef, views, scrollToFirst };
}
