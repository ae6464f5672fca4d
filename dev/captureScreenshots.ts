import { spawnSync } from 'node:child_process';

// Playwright takes a positional argument as a file name, and the filter has to match scene names.
const playwrightArguments = process.argv.slice(2).map((value) => (value.startsWith('-') ? value : `--grep=${value}`));
const { status } = spawnSync('npx', ['playwright', 'test', '--project=screenshots', ...playwrightArguments], {
  stdio: 'inherit',
});
process.exitCode = status ?? 1;
