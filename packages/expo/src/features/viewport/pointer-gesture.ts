import { Platform } from 'react-native';
import {
  type ComposedGesture,
  Gesture,
  type GestureTouchEvent,
  type GestureType,
  MouseButton,
  type PanGesture,
  PointerType,
} from 'react-native-gesture-handler';

import { finishTyping } from '../../components/typing';
import type { WheelTurn } from '../../lib/wheel';
import { redo, undo } from '../../store/open-project';
import { Gestures, type PointerInput } from './gestures';
import { viewport } from './viewport';

type ByMouse = <Event extends { pointerType: PointerType }>(
  handler: (event: Event) => void,
) => (event: Event) => void;

const ZOOM_PER_WHEEL_POINT = 0.0015;
const { navigator: camera, tools } = viewport;

/** Everything that fingers, a pen, a mouse or a trackpad can do to the viewport. */
export function createPointerGesture(): ComposedGesture {
  const gestures = new Gestures({
    tool: tools,
    startOrbit: () => camera.startOrbit(),
    orbit: (shift) => camera.orbit(shift),
    startPinch: (center) => camera.startPinch(center),
    pinch: (step) => camera.pinch(step),
    undo,
    redo,
  });
  // The mouse's gestures are handed fingers too, and in a browser a second finger passes for a mouse.
  const byMouse: ByMouse = (handler) => (event) => {
    if (event.pointerType === PointerType.MOUSE && gestures.isIdle) handler(event);
  };
  const hover = Gesture.Hover()
    .runOnJS(true)
    .onUpdate(({ x, y, pointerType }) => {
      if (viewport.isShowing && gestures.isIdle && pointerType !== PointerType.TOUCH)
        tools.hover({ point: [x, y], pressure: null });
    })
    .onFinalize(() => tools.hover(null));
  return Gesture.Simultaneous(
    contacts(gestures),
    hover,
    ...(Platform.OS === 'ios' ? trackpad(byMouse) : mouseButtons(byMouse)),
  );
}

export function turnWheel({ point, right, down, pans }: WheelTurn): void {
  if (!pans && Math.abs(right) > Math.abs(down)) {
    camera.startOrbit();
    camera.orbit([-right / 2, 0]);
    return;
  }
  camera.startPinch(point);
  camera.pinch(pans ? { shift: [-right, -down] } : { zoom: Math.exp(-down * ZOOM_PER_WHEEL_POINT) });
}

interface PenState {
  hasBegun: boolean;
  pressure: number | null;
  /** Phones report a pen's touch just before its pressure. */
  early: PointerInput | null;
}

/** Touch events say where each pointer is, and only the pan's own events say how hard a pen presses. */
function contacts(gestures: Gestures): PanGesture {
  // An object, because the worklets plugin gives each gesture callback its own copy of a captured variable.
  const pen: PenState = { hasBegun: false, pressure: null, early: null };

  const inputsOf = ({ changedTouches, pointerType }: GestureTouchEvent): PointerInput[] => {
    const isPen = pointerType === PointerType.STYLUS;
    const time = performance.now();
    return changedTouches.map(({ id, x, y }) => ({
      id,
      isPen,
      time,
      point: [x, y],
      pressure: isPen ? pen.pressure : null,
    }));
  };
  const notePressure = ({ stylusData }: { stylusData?: { pressure: number } }): void => {
    pen.pressure = stylusData?.pressure ?? pen.pressure;
  };
  const landEarlyPen = (): void => {
    if (pen.early) gestures.down({ ...pen.early, pressure: pen.pressure });
    pen.early = null;
  };

  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      pen.hasBegun = true;
      finishTyping();
      notePressure(event);
      landEarlyPen();
    })
    .onStart(notePressure)
    .onUpdate(notePressure)
    .onTouchesDown((event) => {
      if (!viewport.isShowing) return;
      for (const input of inputsOf(event)) {
        if (input.isPen && !pen.hasBegun) pen.early = input;
        else gestures.down(input);
      }
    })
    .onTouchesMove((event) => {
      landEarlyPen();
      gestures.move(inputsOf(event));
    })
    .onTouchesUp((event) => {
      landEarlyPen();
      for (const input of inputsOf(event)) gestures.up(input);
    })
    .onTouchesCancelled(() => gestures.cancel())
    .onFinalize(() => {
      pen.hasBegun = false;
      pen.pressure = pen.early = null;
      gestures.cancel();
    });
}

function mouseButtons(byMouse: ByMouse): GestureType[] {
  const orbit = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .mouseButton(MouseButton.RIGHT)
    .onStart(byMouse(() => camera.startOrbit()))
    .onChange(byMouse(({ changeX, changeY }) => camera.orbit([changeX, changeY])));
  return [orbit, panning(Gesture.Pan().minDistance(0).mouseButton(MouseButton.MIDDLE), byMouse)];
}

function trackpad(byMouse: ByMouse): GestureType[] {
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(byMouse(({ focalX, focalY }) => camera.startPinch([focalX, focalY])))
    .onChange(byMouse(({ scaleChange }) => camera.pinch({ zoom: scaleChange })));
  return [pinch, panning(Gesture.Pan().minPointers(2).enableTrackpadTwoFingerGesture(true), byMouse)];
}

function panning(pan: PanGesture, byMouse: ByMouse): PanGesture {
  return pan
    .runOnJS(true)
    .onStart(byMouse(({ x, y }) => camera.startPinch([x, y])))
    .onChange(byMouse(({ changeX, changeY }) => camera.pinch({ shift: [changeX, changeY] })));
}
