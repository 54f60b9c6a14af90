// Starts the dev server and both apps. Arguments go to the server, for example --memory.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');

const { ROOT_DIRECTORY } = require('../../scripts/environment');

const PHONE_URL = 'http://localhost:8101';
const TV_URL = 'http://localhost:8102';

function findMissingPrerequisite() {
    if (spawnSync('poetry', ['--version']).error) return 'Poetry is not on PATH. Install Poetry 2.2 or later.';
    if (!fs.existsSync(path.join(ROOT_DIRECTORY, 'server/.venv'))) {
        return "The server's packages are not installed. Run: poetry -C server install";
    }
    return null;
}

const missingPrerequisite = findMissingPrerequisite();
if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
}

console.log(`Phone preview: ${PHONE_URL}\nTV preview:    ${TV_URL} (arrow keys, Enter, Escape)\n`);

const { result } = concurrently(
    [
        {
            name: 'server',
            command: `npm run --silent dev:server -- ${process.argv.slice(2).join(' ')}`,
            env: { APP_LINK_URL: process.env.APP_LINK_URL ?? `${PHONE_URL}/` },
        },
        { name: 'phone', command: 'npm run --silent dev:phone' },
        { name: 'tv', command: 'npm run --silent dev:tv' },
    ],
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan', 'yellow'] },
);
result.catch(() => process.exit(1));
