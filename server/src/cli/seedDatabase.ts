import { seedBundledData } from '../modules/placeImport/bundledData.service.ts';
import { runDatabaseCommand } from './runCommand.ts';

await runDatabaseCommand(async (database) => {
  const { cityCount, placeCount } = await seedBundledData(database);
  console.log(`Added ${cityCount} cities and ${placeCount} places`);
});
