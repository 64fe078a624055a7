export interface BackgroundTasks {
  /** Asks the phone to run a task now and then while the app is closed. It may never do so. */
  register(task: () => Promise<void>): Promise<void>;
}
