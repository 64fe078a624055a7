import { program } from 'commander';
import type { Day } from '../src/transit/time/units';
import { dayOption } from './cli/dayOption';
import { idOption } from './cli/idOption';
import { terminalReporter } from './cli/Reporter';
import { runCommand } from './cli/runCommand';
import { buildRegionPackage } from './region/buildRegionPackage';
import { loadDefinition } from './region/loadDefinition';
import { prepareFolder, savePackage } from './region/packageFolder';
import { downloadedSources, DOWNLOADS_FOLDER, givenSources } from './region/regionSources';

program
  .name('npm run region:build --')
  .description("Turns a region's GTFS feeds and streets into the package that the app downloads.")
  .requiredOption('--id <id>', 'the region, as in regions/<id>.json', idOption)
  .requiredOption('--out <folder>', 'where the package and catalog.json go')
  .option('--from <date>', 'the first of its 35 days (default: today)', dayOption)
  .option('--places <file>', 'GeoJSON points with a "name", for search')
  .option(
    '--osm <file>',
    "an .osm.pbf extract to use in place of the definition's; may be repeated",
    (file, files: string[] | undefined) => [...(files ?? []), file],
  )
  .argument('[zip...]', "feeds to use in place of the definition's sources")
  .parse();

const options = program.opts<{
  id: string;
  out: string;
  from?: Day;
  places?: string;
  osm?: string[];
}>();

runCommand(async () => {
  const definition = await loadDefinition(options.id, terminalReporter);
  await prepareFolder(options.out);
  const sources =
    program.args.length > 0
      ? givenSources(definition, { zips: program.args, osm: options.osm }, terminalReporter)
      : await downloadedSources(definition, DOWNLOADS_FOLDER, terminalReporter, options.osm);
  const built = await buildRegionPackage(
    { definition, sources, firstDay: options.from, placesFile: options.places },
    terminalReporter,
  );
  const file = await savePackage(options.out, built);
  const megabytes = (built.bytes.length / 1e6).toFixed(1);
  terminalReporter.progress(`Wrote ${file} (${megabytes} MB, valid to ${built.entry.lastDay})`);
});
