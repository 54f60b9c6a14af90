const { getButton } = require('./auth');

/** Opens the city search through `opener` and picks the first result for `cityName`. */
async function chooseCity(page, opener, cityName) {
    await opener.click();
    await page.getByRole('textbox', { name: 'Search for a town or city' }).fill(cityName);
    await page.getByRole('dialog').getByRole('button', { name: cityName }).first().click();
}

async function fillHouseholdForm(page, { name = 'The Parkers', cityName = 'Leeds' } = {}) {
    await page.getByRole('textbox', { name: 'Household name' }).fill(name);
    await chooseCity(page, page.getByRole('button', { name: 'Town or city' }), cityName);
}

async function addChild(page, name) {
    await getButton(page, 'Add a child').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await getButton(page, 'Save').click();
}

async function submitPairingCode(page, code) {
    await page.getByRole('textbox', { name: 'Code on the TV' }).fill(code);
    await getButton(page, 'Pair TV').click();
}

module.exports = { addChild, chooseCity, fillHouseholdForm, submitPairingCode };
