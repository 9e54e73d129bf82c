import { type RefObject, useEffect, useRef } from 'react';
import type { LayoutRectangle, View } from 'react-native';

type ControlRef = RefObject<View | null>;

const controls = new Map<string, Set<ControlRef>>();

/** A ref for a control's view, by which `measureControl` finds it under its accessible name. */
export function useControlRef(name: string): ControlRef {
  const ref = useRef<View>(null);
  useEffect(() => {
    const named = controls.get(name) ?? new Set();
    controls.set(name, named.add(ref));
    return () => {
      named.delete(ref);
      if (named.size === 0) controls.delete(name);
    };
  }, [name]);
  return ref;
}

function measure({ current: view }: ControlRef): Promise<LayoutRectangle | undefined> {
  return new Promise((resolve) => {
    if (view)
      view.measureInWindow((x, y, width, height) => resolve(width > 0 ? { x, y, width, height } : undefined));
    else resolve(undefined);
  });
}

/** Where the newest control of this name is in the window, if one is laid out. */
export async function measureControl(name: string): Promise<LayoutRectangle | undefined> {
  const places = await Promise.all([...(controls.get(name) ?? [])].reverse().map(measure));
  return places.find((place) => place !== undefined);
}
