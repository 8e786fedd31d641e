export interface BackgroundScheduler {
  /** Has the system call `runRefresh` periodically. Call it while the bundle loads, because a background launch mounts no component. */
  registerRefreshTask(runRefresh: () => Promise<void>): Promise<void>;
}
