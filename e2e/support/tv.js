const { randomUUID } = require('node:crypto');

const { expect } = require('@playwright/test');

const { setServerClock } = require('./api');

function getTvColumn(tv, memberName) {
    return tv.getByRole('group', { name: memberName, exact: true });
}

function getTvTask(tv, title) {
    return tv.getByRole('checkbox', { name: title, exact: true });
}

/** Presses OK once the task with `title` has the focus. */
async function pressOkOnTask(tv, title) {
    await expect(getTvTask(tv, title)).toBeFocused();
    await tv.keyboard.press('Enter');
}

async function pressKeys(tv, ...keys) {
    for (const key of keys) await tv.keyboard.press(key);
}

/** Completes `tasks` of `member` as a parent, at `completedAt` in a household on UTC. */
function completeTasks(household, { member, tasks, completedAt }) {
    const completions = tasks.map((task) => ({
        id: randomUUID(),
        task_id: task.id,
        member_id: member.id,
        local_date: completedAt.slice(0, 10),
        completed_at: completedAt,
    }));
    return household.request('POST', '/completions/batch', { completions });
}

/** Moves the server's clock through `dates`, and completes `tasks` at noon on each. */
async function completeTasksOnDates(household, { member, tasks, dates }) {
    for (const date of dates) {
        const completedAt = `${date}T12:00:00Z`;
        await setServerClock(completedAt);
        await completeTasks(household, { member, tasks, completedAt });
    }
}

/** Waits until the TV has persisted a snapshot that contains `text`, so that it can restart offline. */
function waitUntilCached(tv, text) {
    return expect.poll(() => tv.evaluate(() => localStorage.getItem('starnest.queryCache'))).toContain(text);
}

module.exports = {
    completeTasks,
    completeTasksOnDates,
    getTvColumn,
    getTvTask,
    pressKeys,
    pressOkOnTask,
    waitUntilCached,
};
