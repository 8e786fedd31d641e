import {addAbortListener} from 'node:events';

export function rejectOnAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const listener = addAbortListener(signal, () => reject(signal.reason as Error));
    promise.finally(() => listener[Symbol.dispose]()).then(resolve, reject);
  });
}
