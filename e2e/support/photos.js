const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../scripts/environment');

let demoFiles;

/** Returns the demo household's 12 pictures as `{ name, mimeType, buffer }`. Indexes 3, 6, 8 and 11 are portraits. */
function getDemoFiles() {
    if (demoFiles) return demoFiles;
    const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'starnest-photos-'));
    execFileSync('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev.demo.landscapes', directory], {
        cwd: ROOT_DIRECTORY,
    });
    demoFiles = fs.readdirSync(directory).map((name) => ({
        name,
        mimeType: 'image/jpeg',
        buffer: fs.readFileSync(path.join(directory, name)),
    }));
    fs.rmSync(directory, { recursive: true });
    return demoFiles;
}

/** Returns a JPEG file that is filled with the CSS `background`. */
async function renderImageFile(browser, { width, height, background, name = 'photo.jpg' }) {
    const page = await browser.newPage({ viewport: { width, height } });
    await page.setContent(`<body style="margin: 0; height: 100vh; background: ${background}">`);
    const buffer = await page.screenshot({ type: 'jpeg' });
    await page.close();
    return { name, mimeType: 'image/jpeg', buffer };
}

/** Returns `file` padded to 16 MB, which is over the upload limit. */
function createOversizedFile(file) {
    return { ...file, name: 'panorama.jpg', buffer: Buffer.concat([file.buffer], 16 * 2 ** 20) };
}

/** Uploads `files` through the API and returns the photos. */
async function addPhotos(household, files) {
    const photos = [];
    for (const { name, buffer } of files) {
        const body = new FormData();
        body.append('file', new Blob([buffer]), name);
        photos.push(await household.request('POST', '/photos', body));
    }
    return photos;
}

/** Presses Add on the phone's Photos tab and chooses `files`. */
async function choosePhotos(phone, files) {
    const fileChooser = phone.waitForEvent('filechooser');
    await phone.getByRole('button', { name: 'Add photos' }).click();
    await (await fileChooser).setFiles(files);
}

/** The `openTv` options that let a test move the TV's timers with `tv.clock`. */
const WITH_FAKE_TIMERS = { prepare: (page) => page.clock.install() };

/** Skips the idle timeout of a TV that was opened `WITH_FAKE_TIMERS`. */
async function skipIdleTimeout(tv, idleMinutes = 5) {
    await tv.getByTestId('dashboard-drift').waitFor();
    await tv.clock.fastForward(idleMinutes * 60_000);
    await tv.getByTestId('idle-screen').waitFor();
}

/** Returns the id of the first photo of the top slide, or undefined while there is no slide. */
function getVisiblePhotoId(tv) {
    return tv.evaluate(() => {
        const topSlide = [...document.querySelectorAll('[data-testid="visible-slide"]')].at(-1);
        return topSlide?.querySelector('[data-testid^="slide-photo-"]').dataset.testid.replace('slide-photo-', '');
    });
}

function waitForPreloadedSlide(tv) {
    const isLoaded = () => {
        const photos = [...document.querySelectorAll('[data-testid="preloading-slide"] [data-testid^="slide-photo-"]')];
        return photos.length > 0 && photos.every((photo) => photo.querySelector('img')?.complete);
    };
    return tv.waitForFunction(isLoaded, null, { polling: 5 });
}

module.exports = {
    WITH_FAKE_TIMERS,
    addPhotos,
    choosePhotos,
    createOversizedFile,
    getDemoFiles,
    getVisiblePhotoId,
    renderImageFile,
    skipIdleTimeout,
    waitForPreloadedSlide,
};
