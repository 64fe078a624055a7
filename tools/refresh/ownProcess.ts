import { fork } from 'node:child_process';
import { once } from 'node:events';
import { counted } from '../../src/wording/phrases';
import { isInputOrSystemFault } from '../cli/InputError';

type Reply<Answer> = { answer: Answer } | { fault: string };

/**
 * Gives a job to a script that calls `answerParent`. A crash, a hang or a full heap ends only that
 * process, and comes back as an error.
 */
export async function askOwnProcess<Answer>(
  script: string,
  job: object,
  maxMinutes: number,
): Promise<Answer> {
  const child = fork(script, {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
    timeout: maxMinutes * 60_000,
    killSignal: 'SIGKILL',
  });
  const replies: Reply<Answer>[] = [];
  child.on('message', reply => replies.push(reply as Reply<Answer>));
  child.send(job);
  await once(child, 'close');

  const [reply] = replies;
  if (reply && 'answer' in reply) {
    return reply.answer;
  }
  if (reply) {
    throw new Error(reply.fault);
  }
  if (child.killed) {
    throw new Error(`the build took more than the limit of ${counted(maxMinutes, 'minute')}`);
  }
  throw new Error(
    child.signalCode
      ? `the build was ended by ${child.signalCode}, most likely for lack of memory`
      : 'the build crashed; its trace is above',
  );
}

export function answerParent(work: (job: unknown) => Promise<unknown>): void {
  const send = (reply: Reply<unknown>): void => void process.send?.(reply);
  process.once('message', job => {
    work(job).then(
      answer => send({ answer }),
      (error: unknown) => {
        if (!isInputOrSystemFault(error)) {
          throw error;
        }
        send({ fault: error.message });
      },
    );
  });
}
