// One run of the app's JavaScript. Once it is killed, its timers never fire and its native calls never answer.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** A timer up to this long is a step of the work in hand. A longer one is the app waiting. */
const SHORT_TIMER = 100;
const SETTLE_LIMIT = 30_000;

const realTimers = { setTimeout, setInterval, clearTimeout };

/** `onFreeze` is called when the system takes the app's time away. */
export function startProcess(onFreeze) {
  const timers = new Set();
  const work = new Set();
  let isAlive = true;
  let end;
  const ended = new Promise((resolve) => (end = resolve));
  const allowance = { calls: Infinity, time: Infinity };

  function spend(kind, amount) {
    allowance[kind] -= amount;
    if (isAlive && allowance[kind] < 0) onFreeze();
  }

  globalThis.setTimeout = (callback, delay = 0, ...args) => {
    const timer = realTimers.setTimeout(() => {
      work.delete(timer);
      callback(...args);
    }, delay);
    timers.add(timer);
    if (delay <= SHORT_TIMER) work.add(timer);
    return timer;
  };
  globalThis.setInterval = (...args) => {
    const timer = realTimers.setInterval(...args);
    timers.add(timer);
    return timer;
  };
  globalThis.clearTimeout = (timer) => {
    work.delete(timer);
    realTimers.clearTimeout(timer);
  };

  /** Runs a job of the system's on a later turn, as a call across the native boundary does. */
  const call = (job, { isWork = true } = {}) =>
    new Promise((resolve, reject) => {
      const answer = (deliver) => (value) => {
        work.delete(running);
        if (isAlive) deliver(value);
      };
      const running = nextTurn().then(() => {
        spend('calls', 1);
        return isAlive && job();
      });
      if (isWork) work.add(running);
      running.then(answer(resolve), answer(reject));
    });

  return {
    call,
    ended,
    /** From now on the app gets this many native calls, and may wait this long for the network. */
    allow: ({ calls = Infinity, time = Infinity }) => void Object.assign(allowance, { calls, time }),
    wait: (time) => spend('time', time),

    /** Turns plain functions into a native module's asynchronous methods. Only JSON crosses the boundary. */
    expose: (methods) =>
      Object.fromEntries(
        Object.entries(methods).map(([name, method]) => [
          name,
          (...args) => call(() => method(...JSON.parse(JSON.stringify(args)))),
        ]),
      ),

    /** Resolves once the app has nothing in hand. */
    async settle() {
      const startedAt = performance.now();
      for (let quietTurns = 0; quietTurns < 3 && isAlive; quietTurns = work.size > 0 ? 0 : quietTurns + 1) {
        if (performance.now() - startedAt > SETTLE_LIMIT) throw new Error('The app never came to rest.');
        await sleep(1);
      }
    },

    kill() {
      isAlive = false;
      end();
      timers.forEach(realTimers.clearTimeout);
      Object.assign(globalThis, realTimers);
    },
  };
}
