import type { WheelTurn } from './wheel';

const POINTS_PER_LINE = 30;
/** A trackpad's pinch arrives as a wheel with Control held, in far smaller steps. */
const PINCH_GAIN = 6;

export function listenToWheel(view: unknown, listener: (turn: WheelTurn) => void): () => void {
  const element = view as HTMLElement;
  const onWheel = (event: WheelEvent): void => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    const gain = event.deltaMode !== event.DOM_DELTA_PIXEL ? POINTS_PER_LINE : event.ctrlKey ? PINCH_GAIN : 1;
    listener({
      point: [event.clientX - left, event.clientY - top],
      right: event.deltaX * gain,
      down: event.deltaY * gain,
      pans: event.shiftKey,
    });
  };
  element.addEventListener('wheel', onWheel, { passive: false });
  return () => element.removeEventListener('wheel', onWheel);
}
