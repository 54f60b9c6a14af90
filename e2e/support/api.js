const { randomUUID } = require('node:crypto');

const { API_URL } = require('./addresses');

const PASSWORD = 'correct-horse-battery';
const WEATHER_CELL_DEGREES = 0.1;

let allocatedCellCount = 0;

/** Sends a JSON or FormData request and returns the parsed answer. Throws unless the status is 2xx. */
async function callApi(method, path, { body, token, apiUrl = API_URL } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
        method,
        headers: {
            ...(isJson && { 'Content-Type': 'application/json' }),
            ...(token && { Authorization: `Bearer ${token}` }),
        },
        body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
}

function setServerClock(now) {
    return callApi('POST', '/dev/clock', { body: { now } });
}

function runJobs() {
    return callApi('POST', '/dev/jobs/run');
}

function generateEmail() {
    return `parent-${randomUUID().slice(0, 8)}@example.com`;
}

/** Signs up a parent without a household. `request(method, path, body)` calls the API as that parent. */
async function createParent(email = generateEmail()) {
    const { token } = await callApi('POST', '/auth/signup', { body: { email, password: PASSWORD } });
    const request = (method, path, body) => callApi(method, path, { body, token });
    return { email, password: PASSWORD, token, request };
}

/** Returns a longitude in a weather grid cell of its own, so that no test receives another test's report. */
function allocateLongitude() {
    allocatedCellCount += 1;
    return -1.5 + allocatedCellCount * WEATHER_CELL_DEGREES;
}

/** Creates a parent with a household whose location is labelled Leeds. `settings` are household fields. */
async function createHousehold({ subscription = 'active', email, ...settings } = {}) {
    const parent = await createParent(email);
    const { request } = parent;
    const location = { timezone: 'Europe/London', lat: 53.8, lon: allocateLongitude(), place_label: 'Leeds' };
    await request('POST', '/household', { name: 'Our family', ...location });
    await request('PATCH', '/household', { units: 'metric', clock_format: 24, ...settings });
    await request('POST', '/dev/subscription', { state: subscription });

    return {
        ...parent,
        getSnapshot: () => request('GET', '/sync'),
        addMember: (fields) =>
            request('POST', '/members', { name: 'Mira', color: '#FF8A65', avatar: '🦊', role: 'child', ...fields }),
        addRoutine: (member, fields) =>
            request('POST', '/routines', {
                member_id: member.id,
                title: 'School morning',
                days: 127,
                block: 'morning',
                active: true,
                tasks: [{ title: 'Brush teeth', icon: '🪥', stars: 2 }],
                ...fields,
            }),
        /** Registers and pairs a TV, and returns its token. */
        async pairTv(name = 'Living room TV') {
            const device = await callApi('POST', '/tv/devices');
            await request('POST', '/tv/pair', { code: device.pairing_code, name });
            return device.device_token;
        },
    };
}

module.exports = { PASSWORD, callApi, createHousehold, createParent, generateEmail, runJobs, setServerClock };
