import { createSignal } from '../signal';

/** A square on the screen, by its center and half its side. */
export interface Spot {
  x: number;
  y: number;
  reach: number;
}

/** How far the second tap of a double tap strays. The next control's center is farther. */
export const FINGER_REACH = 32;
const DOUBLE_TAP_MS = 800;

/** Where taps are swallowed for now, since they were meant for what was there before. */
export const guardedSpot = createSignal<Spot | null>(null);

let lastTouch: Spot | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

export function liftGuard(): void {
  clearTimeout(timer);
  guardedSpot.set(null);
}

export function isGuarded(x: number, y: number): boolean {
  const spot = guardedSpot.get();
  return spot !== null && Math.max(Math.abs(x - spot.x), Math.abs(y - spot.y)) <= spot.reach;
}

/** A touch somewhere else is deliberate, so it ends the guard. */
export function noteTouch(spot: Spot): void {
  lastTouch = spot;
  liftGuard();
}

/** Call it when what lies under the finger may change. */
export function guardLastTouch(): void {
  clearTimeout(timer);
  guardedSpot.set(lastTouch);
  timer = setTimeout(liftGuard, DOUBLE_TAP_MS);
}

/** Runs what a tap asked for, guarded as it starts and, if it takes a while, as it ends. */
export function actOnce(action: () => unknown): void {
  const touch = lastTouch;
  guardLastTouch();
  const result = action();
  if (result instanceof Promise) void result.finally(() => touch === lastTouch && guardLastTouch());
}
