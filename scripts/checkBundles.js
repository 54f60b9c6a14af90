// Checks the exported production bundles: their size, and that they hold no dev code and the TV's no phone code.
const fs = require('node:fs');
const path = require('node:path');

const DEV_MODULES = /^\/(bench|dev|e2e|test)\//;
const PHONE_SOURCES = /^\/(app|features|components\/phone)\//;
const PHONE_PACKAGES = new RegExp(
    'node_modules/(expo-(camera|haptics|iap|image-manipulator|image-picker|router|sharing|web-browser)' +
        '|react-native-keyboard-controller|@react-native-community/datetimepicker)/',
);

const APPS = [
    { outputDirectory: 'dist', entryFile: '/index.js', maxMegabytes: 6, forbiddenPatterns: [DEV_MODULES] },
    {
        outputDirectory: 'tv/dist',
        entryFile: '/tv/index.js',
        maxMegabytes: 3.5,
        forbiddenPatterns: [DEV_MODULES, PHONE_SOURCES, PHONE_PACKAGES],
    },
];

function checkBundle({ outputDirectory, entryFile, maxMegabytes, forbiddenPatterns }, platform) {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const bundleName = fs.readdirSync(directory).find((fileName) => fileName.endsWith('.hbc'));
    const bundlePath = path.join(directory, bundleName);
    const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
    const megabytes = fs.statSync(bundlePath).size / 1e6;
    console.log(`${directory}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`);

    const problems = sources
        .filter((source) => forbiddenPatterns.some((pattern) => pattern.test(source)))
        .map((source) => `contains ${source}`);
    if (!sources.includes(entryFile)) problems.push(`does not contain entryFile ${entryFile}`);
    if (megabytes > maxMegabytes) problems.push(`exceeds ${maxMegabytes} MB`);
    return problems.map((problem) => `${bundlePath} ${problem}.`);
}

const problems = APPS.flatMap((app) => ['android', 'ios'].flatMap((platform) => checkBundle(app, platform)));
problems.forEach((problem) => console.error(problem));
process.exitCode = problems.length > 0 ? 1 : 0;
