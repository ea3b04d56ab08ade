export const TIMED_OUT = Symbol('TIMED_OUT');

/** Settles as `promise` does, or resolves with `TIMED_OUT` after `timeoutMs`. `promise` is not cancelled. */
export function waitWithTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | typeof TIMED_OUT> {
  let timer: ReturnType<typeof setTimeout>;
  const timeout = new Promise<typeof TIMED_OUT>((resolve) => {
    timer = setTimeout(() => resolve(TIMED_OUT), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
