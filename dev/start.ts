import concurrently from 'concurrently';

const DEFAULT_PORTS = { api: 3000, metro: 8081, preview: 8082, inbox: 1080, smtp: 1025 };

/** `BASE_PORT` moves the stack to five consecutive ports, so that several checkouts can run at once. */
function getPorts(): typeof DEFAULT_PORTS {
  const base = Number(process.env.BASE_PORT);
  return base ? { api: base, metro: base + 1, preview: base + 2, inbox: base + 3, smtp: base + 4 } : DEFAULT_PORTS;
}

const ports = getPorts();
const apiUrl = `http://localhost:${ports.api}`;
const previewUrl = `http://localhost:${ports.preview}`;
const inboxUrl = `http://127.0.0.1:${ports.inbox}`;
const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', BROWSER: 'none' };

const ADDRESS_SUMMARY = `
  Samespot is running. Ctrl-C stops it.

  Browser preview   ${previewUrl}
  API               ${apiUrl}
  Admin console     ${apiUrl}/admin
  Mail inbox        ${inboxUrl}
  Metro             http://localhost:${ports.metro} (for a development build)
`;

const { commands, result } = concurrently(
  [
    {
      name: 'server',
      cwd: 'server',
      command: 'tsx dev/checkDatabase.ts && npm run --silent dev',
      env: {
        PORT: ports.api,
        PUBLIC_URL: apiUrl,
        CORS_ORIGINS: `${previewUrl},http://127.0.0.1:${ports.preview}`,
        SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
        INBOX_SMTP_PORT: ports.smtp,
        INBOX_PORT: ports.inbox,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      },
    },
    { name: 'metro', command: `expo start --dev-client --port ${ports.metro}`, env: expoEnvironment },
    {
      name: 'preview',
      command: `expo start dev/preview --web --port ${ports.preview}`,
      env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_INBOX_URL: inboxUrl },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

commands[0]?.stdout.subscribe((output) => {
  if (output.includes('Server ready')) console.log(ADDRESS_SUMMARY);
});
result.catch(() => {
  process.exitCode = 1;
});
