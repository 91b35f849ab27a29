import { existsSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const apiPort = process.env.PORT ?? '3000';
const metroPort = process.env.METRO_PORT ?? '8081';

if (!existsSync(path.join(ROOT_DIRECTORY, 'server/node_modules'))) {
  console.error('server/node_modules is missing. Run "npm ci --prefix server" first.');
  process.exit(1);
}

console.log(`Browser: http://localhost:${metroPort}`);

// Raw mode leaves the terminal to Expo, which prints its QR code only on a TTY.
const { result } = concurrently(
  [
    { command: 'npm --prefix server run --silent dev', env: { PORT: apiPort } },
    {
      command: `expo start dev --dev-client --scheme pepin --port ${metroPort}`,
      env: { EXPO_PUBLIC_DEV_API_PORT: apiPort },
    },
  ],
  { cwd: ROOT_DIRECTORY, raw: true, killOthersOn: ['failure', 'success'] },
);

result.catch(() => {
  process.exitCode = 1;
});
