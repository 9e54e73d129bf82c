import type { Vec2 } from '@sculpt/core/math/vector';

import type { PointerSample, ViewportTool } from './tool';

export interface PointerInput extends PointerSample {
  readonly id: number;
  readonly isPen: boolean;
  /** Milliseconds. */
  readonly time: number;
}

/** One step of a two-finger gesture. */
export interface PinchStep {
  readonly shift: Vec2;
  readonly zoom: number;
  /** Clockwise, in radians. */
  readonly twist: number;
}

export interface GestureTargets {
  readonly tool: Required<Omit<ViewportTool, 'hover'>>;
  startOrbit(): void;
  orbit(shift: Vec2): void;
  startPinch(center: Vec2): void;
  pinch(step: PinchStep): void;
  undo(): void;
  redo(): void;
}

/** A pointer that stays this near to where it landed has not moved. */
const TAP_SLOP = 10;
const LONGEST_TAP_MS = 600;
/** A second finger takes back a stroke that is younger, or shorter, than this. */
const YOUNG_STROKE = { ms: 200, length: 30 };
/** Fingers turn a little in every pinch. Twisting starts past this angle. */
const TWIST_THRESHOLD = 0.3;

interface Contact {
  readonly start: PointerInput;
  last: PointerInput;
  /** The farthest that it has been from its start. */
  reach: number;
}

interface Spread {
  readonly center: Vec2;
  readonly gap: number;
  readonly angle: number;
}

type State =
  /** Nothing is down, or what is down has had its turn. */
  | { readonly name: 'idle' }
  | { readonly name: 'tool' | 'pressed' | 'orbit'; readonly contact: Contact }
  /** Several fingers that have not moved, and may yet be a tap. */
  | { readonly name: 'chord'; readonly spread: Spread; readonly time: number; readonly canTap: boolean }
  | { readonly name: 'pinch'; spread: Spread; turned: number };

const IDLE: State = { name: 'idle' };

/** Turns pointers into strokes, camera moves and undo. Its state comes from events alone, never from a timer. */
export class Gestures {
  private readonly targets: GestureTargets;
  private readonly contacts = new Map<number, Contact>();
  private state = IDLE;

  constructor(targets: GestureTargets) {
    this.targets = targets;
  }

  get isIdle(): boolean {
    return this.contacts.size === 0;
  }

  down(input: PointerInput): void {
    const { state } = this;
    if ('contact' in state && state.contact.start.isPen) return;
    // What was down before a pen is the hand that holds it.
    if (input.isPen) this.cancel();
    else if (state.name === 'tool') {
      if (!isYoung(state.contact, input.time)) return;
      this.targets.tool.cancel();
    }
    const contact = { start: input, last: input, reach: 0 };
    this.contacts.set(input.id, contact);
    if (this.contacts.size === 1) {
      this.state = { name: this.targets.tool.press(input) ? 'tool' : 'pressed', contact };
      return;
    }
    const canTap =
      state.name === 'chord' ? state.canTap : 'contact' in state && state.contact.reach <= TAP_SLOP;
    this.state = { name: 'chord', spread: this.spread(), time: input.time, canTap };
  }

  /** Takes all the pointers that moved in one event. */
  move(inputs: readonly PointerInput[]): void {
    for (const input of inputs) {
      const contact = this.contacts.get(input.id);
      if (!contact) continue;
      const from = contact.last.point;
      contact.last = input;
      contact.reach = Math.max(contact.reach, Math.hypot(...between(contact.start.point, input.point)));
      this.drag(contact, from);
    }
    if (this.state.name === 'chord' || this.state.name === 'pinch') this.pinch(this.state);
  }

  up(input: PointerInput): void {
    const { state, targets } = this;
    const contact = this.contacts.get(input.id);
    if (!contact) return;
    const fingers = this.contacts.size;
    this.contacts.delete(input.id);
    this.state = IDLE;
    if (state.name === 'tool') targets.tool.release({ point: input.point, pressure: contact.last.pressure });
    else if (state.name === 'pressed') targets.tool.tap(contact.start);
    else if (state.name === 'chord' && state.canTap && input.time - state.time <= LONGEST_TAP_MS) {
      if (fingers === 2) targets.undo();
      if (fingers === 3) targets.redo();
    } else if (state.name === 'pinch' && fingers > 2) this.state = { ...state, spread: this.spread() };
  }

  /** The system has taken the pointers away. */
  cancel(): void {
    const { state } = this;
    this.contacts.clear();
    this.state = IDLE;
    if (state.name === 'tool') this.targets.tool.cancel();
  }

  private drag(contact: Contact, from: Vec2): void {
    const { state, targets } = this;
    if (state.name === 'tool') targets.tool.move(contact.last);
    else if (state.name === 'orbit') targets.orbit(between(from, contact.last.point));
    else if (state.name === 'pressed' && contact.reach > TAP_SLOP) {
      this.state = { name: 'orbit', contact };
      targets.startOrbit();
      targets.orbit(between(contact.start.point, contact.last.point));
    }
  }

  private pinch(state: Extract<State, { spread: Spread }>): void {
    if (state.name === 'chord') {
      if ([...this.contacts.values()].every(({ reach }) => reach <= TAP_SLOP)) return;
      this.targets.startPinch(state.spread.center);
      this.state = state = { name: 'pinch', spread: state.spread, turned: 0 };
    }
    const from = state.spread;
    const to = (state.spread = this.spread());
    const turn = Math.atan2(Math.sin(to.angle - from.angle), Math.cos(to.angle - from.angle));
    // Fingers may be reported one at a time, so a quick pan seems to turn and then turn back.
    const isTwisting = Math.min(Math.abs(state.turned), Math.abs(state.turned + turn)) > TWIST_THRESHOLD;
    state.turned = isTwisting ? Infinity : state.turned + turn;
    this.targets.pinch({
      shift: between(from.center, to.center),
      zoom: to.gap / from.gap,
      twist: isTwisting ? turn : 0,
    });
  }

  private spread(): Spread {
    const [first, second] = [...this.contacts.values()].map(({ last }) => last.point);
    const [x, y] = between(first, second);
    return {
      center: [first[0] + x / 2, first[1] + y / 2],
      gap: Math.max(Math.hypot(x, y), TAP_SLOP),
      angle: Math.atan2(y, x),
    };
  }
}

function isYoung({ start, reach }: Contact, now: number): boolean {
  return now - start.time <= YOUNG_STROKE.ms || reach <= YOUNG_STROKE.length;
}

function between(from: Vec2, to: Vec2): Vec2 {
  return [to[0] - from[0], to[1] - from[1]];
}
