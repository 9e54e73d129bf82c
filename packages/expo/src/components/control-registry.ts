import { createContext, type RefObject, useContext, useEffect, useRef } from 'react';
import type { LayoutRectangle, View } from 'react-native';

type ControlRef = RefObject<View | null>;
type Measurable = Pick<View, 'measureInWindow'>;

/** A part of the screen that scrolls. */
export interface Port {
  readonly horizontal: boolean;
  view(): Measurable | null | undefined;
  scrollBy(distance: number): void;
}

interface Control {
  readonly ref: ControlRef;
  readonly group: string | undefined;
  readonly ports: readonly Port[];
}

/** Tells apart controls of one name, such as those of each row in a list. */
export const ControlGroup = createContext<string | undefined>(undefined);
export const Ports = createContext<readonly Port[]>([]);

const controls = new Map<string, Set<Control>>();

/** A ref for a control's view, by which `measureControl` finds it under its accessible name. */
export function useControlRef(name: string): ControlRef {
  const ref = useRef<View>(null);
  const group = useContext(ControlGroup);
  const ports = useContext(Ports);
  useEffect(() => {
    const control = { ref, group, ports };
    const named = controls.get(name) ?? new Set();
    controls.set(name, named.add(control));
    return () => {
      named.delete(control);
      if (named.size === 0) controls.delete(name);
    };
  }, [name, group, ports]);
  return ref;
}

function measure(view: Measurable | null | undefined): Promise<LayoutRectangle | undefined> {
  return new Promise((resolve) => {
    if (view)
      view.measureInWindow((x, y, width, height) => resolve(width > 0 ? { x, y, width, height } : undefined));
    else resolve(undefined);
  });
}

interface Found {
  readonly place: LayoutRectangle;
  /** The ports that cut it off, each with the distance that would bring it to the middle. */
  readonly hiddenBy: readonly (readonly [Port, number])[];
}

async function find(name: string, group: string | undefined): Promise<Found | undefined> {
  for (const control of [...(controls.get(name) ?? [])].reverse()) {
    const place = group === undefined || control.group === group ? await measure(control.ref.current) : null;
    if (!place) continue;
    const hiddenBy: [Port, number][] = [];
    for (const port of control.ports) {
      const window = (await measure(port.view())) ?? place;
      const [start, size] = port.horizontal ? (['x', 'width'] as const) : (['y', 'height'] as const);
      const offCenter = place[start] + place[size] / 2 - (window[start] + window[size] / 2);
      if (Math.abs(offCenter) > Math.abs(window[size] - place[size]) / 2 + 1)
        hiddenBy.push([port, offCenter]);
    }
    return { place, hiddenBy };
  }
  return undefined;
}

/** Where the newest control of this name is in the window, if it is laid out and not scrolled away. */
export async function measureControl(name: string, group?: string): Promise<LayoutRectangle | undefined> {
  const found = await find(name, group);
  return found?.hiddenBy.length === 0 ? found.place : undefined;
}

/** Scrolls that control into view. */
export async function revealControl(name: string, group?: string): Promise<void> {
  (await find(name, group))?.hiddenBy.forEach(([port, distance]) => port.scrollBy(distance));
}
