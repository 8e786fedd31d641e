/** V8's garbage collector. `last-resort` also shrinks the heap, but slows the next job. */
declare function gc(options: {type: 'major'; flavor: 'last-resort'}): void;

/** V8 would keep a job's large buffers through several more. The timer runs after the reply to the host. */
export function scheduleGarbageCollection(): void {
  setTimeout(() => gc({type: 'major', flavor: 'last-resort'}));
}
