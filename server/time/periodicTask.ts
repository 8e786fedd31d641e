import type {Logger} from 'pino';

export interface Stoppable {
  /** Resolves when the work in progress has finished. */
  stop: () => Promise<void>;
}

interface PeriodicTask {
  name: string;
  intervalMs: number;
  /** `signal` aborts on stop, so that a long run can end early. */
  runTask: (signal: AbortSignal) => Promise<void>;
}

/** Runs a task now, and again `intervalMs` after each run ends. A failed run is logged. */
export function startPeriodicTask({name, intervalMs, runTask}: PeriodicTask, logger: Logger): Stoppable {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  let currentRun = runAndReschedule();

  async function runAndReschedule(): Promise<void> {
    try {
      await runTask(controller.signal);
    } catch (error) {
      logger.error({err: error, task: name}, 'Periodic task failed');
    }
    timer = setTimeout(() => {
      currentRun = runAndReschedule();
    }, intervalMs);
  }

  return {
    async stop() {
      controller.abort();
      await currentRun;
      clearTimeout(timer);
    },
  };
}

export async function stopAll(components: Stoppable[]): Promise<void> {
  await Promise.all(components.map(component => component.stop()));
}
