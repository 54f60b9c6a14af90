const { callApi, generateEmail, PASSWORD } = require('./api');

function getButton(page, name) {
    return page.getByRole('button', { name, exact: true });
}

async function submitCredentials(page, modeLabel, { email, password }) {
    await page.getByRole('radio', { name: modeLabel }).click();
    await page.getByRole('textbox', { name: 'Email' }).fill(email);
    await page.getByRole('textbox', { name: 'Password', exact: true }).fill(password);
    await getButton(page, modeLabel).click();
}

/** Creates an account on the sign-in form and returns its credentials. */
async function signUp(page, credentials = { email: generateEmail(), password: PASSWORD }) {
    await submitCredentials(page, 'Create account', credentials);
    return credentials;
}

function signIn(page, credentials) {
    return submitCredentials(page, 'Sign in', credentials);
}

/** Returns the newest email to `address`, with the `url` and the `code` in it. */
async function getLastEmail(address) {
    const email = (await callApi('GET', '/dev/outbox')).findLast(({ to }) => to === address);
    return { ...email, url: /^http\S+/m.exec(email.body)[0], code: /code[^:\n]*: (\S+)/.exec(email.body)[1] };
}

/** Presses `buttonName` on the sign-in form and waits for the screen that asks for the code. */
async function requestEmail(page, address, buttonName) {
    await page.getByRole('textbox', { name: 'Email' }).fill(address);
    await getButton(page, buttonName).click();
    await page.getByText('Check your email').waitFor();
}

/** Opens the link in the newest email to `address`, and follows its landing page into the app. */
async function openEmailedLink(page, address) {
    await page.goto((await getLastEmail(address)).url);
    await page.getByRole('link', { name: 'Open Starnest' }).click();
}

module.exports = { getButton, getLastEmail, openEmailedLink, requestEmail, signIn, signUp };
