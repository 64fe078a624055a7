import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { program } from 'commander';
import initSqlJs from 'sql.js';
import * as v from 'valibot';
import { openPackage } from '../src/storage/package/openPackage';
import { Answerer } from './ask/Answerer';
import { requestSchema } from './ask/requests';
import { runCommand } from './cli/runCommand';
import { validate } from './cli/validate';
import { loadPackage } from './region/packageFolder';
import { sqlJsDatabase } from './sqlite/sqlJsDatabase';

program
  .name('npm run region:ask --')
  .description('Answers one JSON request a line from a built package. See docs/packages.md.')
  .requiredOption('--id <id>', 'the region')
  .requiredOption('--dir <folder>', 'the folder that region:build wrote')
  .parse();

const options = program.opts<{ id: string; dir: string }>();
const lineSchema = v.pipe(v.string(), v.trim(), v.parseJson(), requestSchema);

runCommand(async () => {
  const { bytes } = await loadPackage(options.dir, options.id);
  const answerer = new Answerer(await openPackage(sqlJsDatabase(await initSqlJs(), bytes)));
  await pipeline(answerLines(answerer), process.stdout);
});

async function* answerLines(answerer: Answerer): AsyncGenerator<string> {
  const lines = createInterface({ input: process.stdin, crlfDelay: Infinity });
  let lineNumber = 0;
  try {
    for await (const line of lines) {
      lineNumber++;
      if (line.trim() !== '') {
        const answer = await answerer.answer(validate(`line ${lineNumber}`, lineSchema, line));
        yield `${JSON.stringify(answer)}\n`;
      }
    }
  } finally {
    // A terminal would otherwise keep the command alive after a bad request.
    lines.close();
  }
}
