const { getButton } = require('./auth');

function getMemberCard(phone, memberName) {
    return phone.getByRole('button', { name: new RegExp(`^${memberName}, .*streak$`) });
}

/** Adds a task in the open routine editor. */
async function addTask(phone, { title, stars = 1 }) {
    await getButton(phone, 'Add task').click();
    await phone.getByRole('textbox', { name: 'Task' }).fill(title);
    await phone.getByRole('radio', { name: String(stars), exact: true }).click();
    await getButton(phone, 'Add').click();
}

/** Sets the date field named `label`. */
async function chooseDate(phone, label, date) {
    await phone.getByRole('button', { name: label }).click();
    await phone.getByLabel('Choose date').fill(date);
    await getButton(phone, 'Done').click();
}

async function chooseRecurrence(phone, label) {
    await phone.getByRole('button', { name: 'Repeats' }).click();
    await phone.getByRole('radio', { name: label }).click();
}

function giveStars(household, member, delta) {
    return household.request('POST', '/star-adjustments', { member_id: member.id, delta });
}

module.exports = { addTask, chooseDate, chooseRecurrence, getMemberCard, giveStars };
