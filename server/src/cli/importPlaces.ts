import path from 'node:path';
import { OperatorError } from '../lib/operatorError.ts';
import { createProgressPrinter, formatImportSummary } from '../modules/placeImport/importReport.ts';
import { importPlaces } from '../modules/placeImport/placeImport.service.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async (database) => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || extraArguments.length > 0) {
    throw new OperatorError('Usage: npm run places:import -- FILE (one .osm.pbf, .json or .geojson file)');
  }
  // npm runs a script in the package's directory; INIT_CWD is where the command was typed.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  const summary = await importPlaces(database, filePath, { onProgress: createProgressPrinter(console.error) });
  console.log(formatImportSummary(summary));
});
