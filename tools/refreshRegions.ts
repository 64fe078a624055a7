import { program } from 'commander';
import { uniq } from 'es-toolkit/array';
import { dayOption } from './cli/dayOption';
import { folderOption } from './cli/folderOption';
import { idOption } from './cli/idOption';
import { terminalReporter } from './cli/Reporter';
import { runCommand } from './cli/runCommand';
import type { RefreshOptions } from './refresh/judgeRegion';
import { outcomeTable } from './refresh/outcomeTable';
import { refreshRegion, type Outcome } from './refresh/refreshRegion';
import { definedRegionIds } from './region/loadDefinition';
import { prepareFolder } from './region/packageFolder';

program
  .name('npm run region:refresh --')
  .description("Rebuilds regions into the host's folder, and holds back any that look wrong.")
  .requiredOption('--out <folder>', "the host's folder, with the last packages and catalog.json")
  .option('--from <date>', 'the first of their 35 days (default: today)', dayOption)
  .option('--sources <folder>', 'read <feed name>.zip and <id>.osm.pbf from here', folderOption)
  .option('--accept-loss', 'publish a package that has lost much of what the last one had')
  .argument('[id...]', 'the regions (default: all)', idOption)
  .parse();

const options = program.opts<RefreshOptions>();

runCommand(async () => {
  await prepareFolder(options.out);
  const outcomes: Outcome[] = [];
  for (const id of program.args.length > 0 ? uniq(program.args) : definedRegionIds()) {
    terminalReporter.progress(`\nRefreshing ${id}`);
    outcomes.push(await refreshRegion(id, options));
  }
  process.stdout.write(`\n${outcomeTable(outcomes)}\n`);
  process.exitCode = outcomes.some(({ result }) => result === 'held back') ? 1 : 0;
});
