import { DAY_MS, HOUR_MS } from '../../constants/time';

const SUBSCRIPTION_STATES = ['none', 'trial', 'active', 'grace', 'expired'];

async function callDevRoute({ apiUrl, secureStorage }, method, path, body) {
    const token = await secureStorage.getItem('starnest.token');
    const response = await fetch(apiUrl + path, {
        method,
        headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
        body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    return response;
}

function createPostAction(label, path, body) {
    return {
        label,
        async run(services) {
            await callDevRoute(services, 'POST', path, body);
            return `${label}: done.`;
        },
    };
}

function createClockAction(label, durationMs) {
    return {
        label,
        async run(services) {
            const { headers } = await callDevRoute(services, 'GET', '/health');
            const now = new Date(Date.parse(headers.get('X-Server-Time')) + durationMs).toISOString();
            await callDevRoute(services, 'POST', '/dev/clock', { now });
            return `The server's clock is at ${now}.`;
        },
    };
}

async function readLatestEmail(services) {
    const emails = await (await callDevRoute(services, 'GET', '/dev/outbox')).json();
    const email = emails.at(-1);
    return email ? `To: ${email.to}\n${email.subject}\n\n${email.body}` : 'No email has been sent.';
}

/** The panel's buttons. `run(services)` resolves with the text to show. */
export const DEV_ACTION_GROUPS = [
    {
        title: 'Subscription',
        actions: SUBSCRIPTION_STATES.map((state) => createPostAction(state, '/dev/subscription', { state })),
    },
    { title: 'Clock', actions: [createClockAction('+1 hour', HOUR_MS), createClockAction('+1 day', DAY_MS)] },
    {
        title: 'Weather',
        actions: [
            createPostAction('Fail', '/dev/weather', { available: false }),
            createPostAction('Recover', '/dev/weather', { available: true }),
        ],
    },
    {
        title: 'Google',
        actions: [
            createPostAction('Refuse grants', '/dev/google', { failure: 'invalid_grant' }),
            createPostAction('Go down', '/dev/google', { failure: 'unavailable' }),
            createPostAction('Recover', '/dev/google', { failure: null }),
        ],
    },
    {
        title: 'Push',
        actions: [
            createPostAction('Drop', '/dev/push', { available: false }),
            createPostAction('Deliver', '/dev/push', { available: true }),
        ],
    },
    {
        title: 'Server',
        actions: [createPostAction('Run jobs', '/dev/jobs/run'), { label: 'Latest email', run: readLatestEmail }],
    },
];
