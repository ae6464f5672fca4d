import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { ROOT_DIRECTORY } from './previewExport.ts';

export default function buildConsole(): void {
  execFileSync('npm', ['run', '--silent', 'admin:build'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
}
