import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTasks } from '../services/BackgroundTasks';

type Task = () => Promise<void>;

/**
 * Phones skip many runs, so ask often and let the task decide whether anything is due. Android runs
 * once within each interval. iOS waits at least this long, and counts again from each launch.
 */
const INTERVAL_MINUTES = Platform.OS === 'ios' ? 60 : 12 * 60;

/** The phone gives fewer runs to an app that does not say when it has finished. */
async function runAndFinish(task: Task, taskId: string): Promise<void> {
  try {
    await task();
  } catch {
    // Nobody is there to be told, and the next run tries again.
  }
  BackgroundFetch.finish(taskId);
}

export const backgroundTasks: BackgroundTasks = {
  async register(task) {
    // With Background App Refresh switched off, iOS rejects `configure`.
    if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
      return;
    }
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: INTERVAL_MINUTES,
        // The rest is for Android. On iOS the task itself must check for Wi-Fi.
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_UNMETERED,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => {
        void runAndFinish(task, taskId);
      },
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};

/** What Android runs in place of the registered task once the app has been closed. */
export function registerHeadlessTask(task: Task): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runAndFinish(task, taskId);
    }
  });
}
