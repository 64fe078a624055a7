/**
 * Runs jobs one after another. Side by side, eight feeds would each take a full slice of the thread
 * between two frames, and two screens would match the same trips twice.
 */
export class WorkQueue {
  private last: Promise<unknown> = Promise.resolve();

  run<T>(job: () => Promise<T>): Promise<T> {
    const result = this.last.then(job);
    this.last = result.catch(() => undefined);
    return result;
  }
}
