const TIMERS = ["Timeout", "Interval", "Immediate"].flatMap((kind) => [`set${kind}`, `clear${kind}`]);
const FRAMES = ["AnimationFrame", "IdleCallback"].flatMap((kind) => [`request${kind}`, `cancel${kind}`]);

/** Stops the date at a moment, and leaves the timers running. */
export function freezeDate(now) {
  jest.useFakeTimers({
    now: Date.parse(now),
    doNotFake: [...TIMERS, ...FRAMES, "hrtime", "nextTick", "performance", "queueMicrotask"],
  });
}
