import { runCommand } from './cli/runCommand.ts';
import { parseConfig } from './config.ts';
import { runServer } from './runServer.ts';

await runCommand(() => runServer(parseConfig(process.env)));
