import { createStore, type ReadableStore } from './store';

/** Between the starts of two touches: a pause of 500 ms after a slow first tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 650;

/** On each axis, in points. The centres of adjacent controls are at least 48 apart. */
export const DOUBLE_TAP_SLOP = 32;

export interface TouchStart {
  pageX: number;
  pageY: number;
  /** Set by the platform, so it does not depend on when JavaScript receives the touch. */
  timestamp: number;
}

export interface DoubleTapGuard {
  /** The touch of the latest press, for as long as a second tap at its position is ignored. */
  guardedTouch: ReadableStore<TouchStart | null>;
  recordTouchStart(touch: TouchStart): void;
  /**
   * Returns false when the latest touch is the second tap of a double tap,
   * unless both presses pass the same `repeatableControlId`.
   */
  acceptPress(repeatableControlId?: string): boolean;
}

function isDoubleTap(first: TouchStart, second: TouchStart): boolean {
  return (
    second.timestamp - first.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
    Math.abs(second.pageX - first.pageX) < DOUBLE_TAP_SLOP &&
    Math.abs(second.pageY - first.pageY) < DOUBLE_TAP_SLOP
  );
}

export function createDoubleTapGuard(): DoubleTapGuard {
  const guardedTouch = createStore<TouchStart | null>(null);
  let pendingTouch: TouchStart | null = null;
  let lastPress: { touch: TouchStart; controlId?: string } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    guardedTouch,
    recordTouchStart({ pageX, pageY, timestamp }) {
      pendingTouch = { pageX, pageY, timestamp };
    },
    acceptPress(controlId) {
      const touch = pendingTouch;
      pendingTouch = null;
      // TalkBack and keyboards press without a touch.
      if (touch === null) {
        return true;
      }
      const isRepeatable = controlId !== undefined;
      const isRepeat = isRepeatable && controlId === lastPress?.controlId;
      if (lastPress && !isRepeat && isDoubleTap(lastPress.touch, touch)) {
        return false;
      }
      lastPress = { touch, controlId };
      guardedTouch.setState(isRepeatable ? null : touch);
      clearTimeout(timer);
      timer = setTimeout(
        () => guardedTouch.setState(null),
        DOUBLE_TAP_TIMEOUT_MS,
      );
      return true;
    },
  };
}

/** Shared by all screens and sheets, because the two taps can land on different ones. */
export const doubleTapGuard = createDoubleTapGuard();
