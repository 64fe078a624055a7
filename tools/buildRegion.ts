import { tmpdir } from 'node:os';
import path from 'node:path';
import { program } from 'commander';
import { systemClock } from '../src/lib/systemClock';
import { DAY, type Day } from '../src/transit/time/units';
import { dayOption } from './cli/dayOption';
import { idOption } from './cli/idOption';
import { terminalReporter } from './cli/Reporter';
import { runCommand } from './cli/runCommand';
import { buildPackage } from './package/buildPackage';
import { feedsFromDefinition, feedsFromFiles } from './region/feedInputs';
import { loadDefinition, REGIONS_FOLDER } from './region/loadDefinition';
import { prepareFolder, savePackage } from './region/packageFolder';
import { checkPlacesAreIn, readPlaces } from './region/readPlaces';

program
  .name('npm run region:build --')
  .description("Turns a region's GTFS feeds into the package that the app downloads.")
  .requiredOption('--id <id>', 'the region, as in regions/<id>.json', idOption)
  .requiredOption('--out <folder>', 'where the package and catalog.json go')
  .option('--from <date>', 'the first of its 35 days (default: today)', dayOption)
  .option('--places <file>', 'GeoJSON points with a "name", for search')
  .argument('[zip...]', "feeds to use in place of the definition's sources")
  .parse();

const options = program.opts<{ id: string; out: string; from?: Day; places?: string }>();

runCommand(async () => {
  const definition = await loadDefinition(options.id, terminalReporter);
  const placesFile =
    options.places ?? (definition.places && path.resolve(REGIONS_FOLDER, definition.places.file));
  const places = placesFile ? await readPlaces(placesFile, terminalReporter) : [];
  const firstDay = options.from ?? Math.floor((systemClock.now() + systemClock.utcOffset()) / DAY);

  const byHand = path.join(REGIONS_FOLDER, 'downloads');
  const feeds =
    program.args.length > 0
      ? feedsFromFiles(definition, program.args, terminalReporter)
      : feedsFromDefinition(definition, { byHand, scratch: tmpdir() });
  await prepareFolder(options.out);
  const built = await buildPackage({ definition, feeds, places, firstDay }, terminalReporter);
  if (placesFile) {
    checkPlacesAreIn(built.entry.bounds, places, placesFile);
  }
  const file = await savePackage(options.out, built);
  const megabytes = (built.bytes.length / 1e6).toFixed(1);
  terminalReporter.progress(`Wrote ${file} (${megabytes} MB, valid to ${built.entry.lastDay})`);
});
