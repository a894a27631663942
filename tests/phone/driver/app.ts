import type { UserFile } from '../rig/systemScreens';
import type { Point } from '../rig/views/view';
import type { Target } from './targets';

export type { UserFile };

/** Where a finger lands and where it lifts, from a target's center. */
export type Stroke = readonly [from: Point, to: Point];

/** What a person can do with the app, on a phone or in a browser. Each step waits until it can. */
export interface App {
  readonly platform: 'ios' | 'android' | 'web';

  /** Starts the app on its first screen, after killing it if it runs. */
  launch(): Promise<void>;
  tap(target: Target): Promise<void>;
  /** Two quick taps on one spot, whatever is there by the second. */
  doubleTap(target: Target): Promise<void>;
  /** Slides one finger or several at once, as raw touches. */
  slide(target: Target, strokes: readonly Stroke[]): Promise<void>;
  /** Replaces what a field holds. */
  type(target: Target, text: string): Promise<void>;

  /** Expects at least one match, or exactly `count`. */
  see(target: Target, count?: number): Promise<void>;
  seeValue(target: Target, value: string): Promise<void>;
  /** Expects a photo in the target that has really been decoded. */
  seePhoto(target: Target): Promise<void>;

  /** Taps a button that opens the gallery or a file picker, and answers it. */
  choose(target: Target, ...files: UserFile[]): Promise<void>;
  /** Taps a button that exports, and takes the file. */
  receive(target: Target): Promise<UserFile>;
  denyCamera(): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
}
