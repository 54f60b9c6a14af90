const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const DEFAULT_DATABASE_URL = 'postgres:///starnest';

const envFile = path.join(ROOT_DIRECTORY, '.env');
if (fs.existsSync(envFile)) process.loadEnvFile(envFile);

/** Returns the URL of a disposable database on the server of DATABASE_URL, named with `suffix`. */
function getDisposableDatabaseUrl(suffix) {
    const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
    url.pathname += `_${suffix}`;
    return url.toString();
}

module.exports = { ROOT_DIRECTORY, getDisposableDatabaseUrl };
