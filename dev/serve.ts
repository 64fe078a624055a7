import path from 'node:path';
import { program } from 'commander';
import { folderOption } from '../tools/cli/folderOption';
import { portOption } from '../tools/cli/portOption';
import { runCommand } from '../tools/cli/runCommand';
import { listPackages } from '../tools/region/packageFolder';
import { fileHost } from './fileHost';

program
  .name('npm run dev --')
  .description('Serves the app in a browser, with stand-ins for the phone.')
  .option('--port <number>', 'the port on 127.0.0.1', portOption, 5173)
  .option(
    '--packages <folder>',
    'built packages to offer beside the samples',
    folderOption,
    'packages',
  )
  .option('--optimised', 'build once without development checks, for browser tests and timing')
  .parse();

const { port, packages, optimised } = program.opts<{
  port: number;
  packages: string;
  optimised?: true;
}>();

runCommand(async () => {
  // A damaged catalogue would hide the samples too, so it stops the command here.
  await listPackages(packages);

  const { build, createServer, preview } = await import('vite');
  const config = {
    configFile: path.join(__dirname, 'vite.config.mts'),
    plugins: [fileHost(packages)],
    server: { port },
    preview: { port },
  };
  if (optimised) {
    await build(config);
  }
  const server = optimised ? await preview(config) : await (await createServer(config)).listen();
  server.printUrls();
});
