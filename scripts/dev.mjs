// Prepares the database, then runs the server and Expo until either one exits.
// With --server-only, runs the server alone. Other arguments go to `expo start`.
import { spawn, spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const PYTHON_PATH = process.platform === 'win32' ? '.venv/Scripts/python.exe' : '.venv/bin/python';
const pythonPath = fileURLToPath(new URL(`../server/${PYTHON_PATH}`, import.meta.url));
if (!existsSync(pythonPath)) {
  console.error("The server's packages are missing: run `poetry -C server install`.");
  process.exit(1);
}

const serverOptions = {
  cwd: 'server',
  // Standard input belongs to Expo's interactive keys.
  stdio: ['ignore', 'inherit', 'inherit'],
  env: {
    ...process.env,
    // Without a host and a user, libpq connects to the local socket as the current user.
    DATABASE_URL: process.env.DATABASE_URL || 'postgresql:///togs',
    RATE_LIMIT_SECRET: randomBytes(32).toString('hex'),
    // The browser preview has another origin, and a phone connects over the local network.
    CORS_ORIGINS: '*',
    HOST: '0.0.0.0',
    PORT: '8000',
  },
};

if (spawnSync(pythonPath, ['-m', 'app.database.prepare'], serverOptions).status !== 0) {
  process.exit(1);
}

const children = [spawn(pythonPath, ['-m', 'app'], serverOptions)];
if (!process.argv.includes('--server-only')) {
  const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expoArguments = [expoPath, 'start', 'dev', '--dev-client', ...process.argv.slice(2)];
  children.push(spawn(process.execPath, expoArguments, { stdio: 'inherit' }));
}

function stopChildren() {
  for (const child of children) child.kill();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopChildren);
for (const child of children) {
  child.on('exit', (exitCode, signal) => {
    const hasCrashed = signal !== null && signal !== 'SIGINT' && !child.killed;
    if (hasCrashed) console.error(`${child.spawnargs.join(' ')} was terminated by ${signal}`);
    process.exitCode ||= hasCrashed ? 1 : (exitCode ?? 0);
    stopChildren();
  });
}
