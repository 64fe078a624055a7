import path from 'node:path';
import { scratchFolder } from '../__tests__/support';
import { askOwnProcess } from './ownProcess';

const folder = scratchFolder();

const ask = (work, maxMinutes = 1) => {
  const library = JSON.stringify(path.join(__dirname, 'ownProcess.ts'));
  const script = folder.write('work.cjs', `require(${library}).answerParent(${work});`);
  return askOwnProcess(script, { size: 5_000_000 }, maxMinutes);
};

test('a large answer comes back whole', async () => {
  expect(await ask('async job => new Uint8Array(job.size)')).toHaveLength(5_000_000);
});

test('a process that the system kills is put down to memory', async () => {
  await expect(ask('async () => process.kill(process.pid, "SIGKILL")')).rejects.toThrow(
    'ended by SIGKILL, most likely for lack of memory',
  );
});

test('a process that ends with no answer has crashed', async () => {
  await expect(ask('async () => process.exit(1)')).rejects.toThrow('the build crashed');
});

test('a process that hangs is stopped at the limit', async () => {
  await expect(ask('() => new Promise(() => setInterval(() => {}, 1000))', 0.01)).rejects.toThrow(
    'more than the limit of 0.01 minutes',
  );
});
