/** Lets queued promise callbacks complete. Requires fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
