import { buildAccount, buildSnapshot, NOW } from './factories';
import { createMockSocketClass } from './mockSocket';

export const API_URL = 'http://localhost';

class Reply {
    constructor(status, body, headers) {
        Object.assign(this, { status, body, headers });
    }
}

/** A route result with a status other than 200. */
export function createReply(status, body, headers) {
    return new Reply(status, body, headers);
}

/** A route result in the API's error shape. */
export function createErrorReply(status, code, { fields, headers } = {}) {
    return new Reply(status, { code, detail: `Mock error ${code}.`, fields }, headers);
}

function matchRoute(route, method, path) {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    return pattern.exec(`${method} ${path}`);
}

/**
 * Replaces `fetch` and `WebSocket` with an in-process API.
 *
 * A route such as 'PATCH /members/{id}' maps to a body, a reply, or a function of `{ body, params, query }` that
 * returns either. A request without a route gets a 404.
 */
export function startMockServer({ snapshot = buildSnapshot(), account = buildAccount(), now = NOW, routes } = {}) {
    let clockOffsetMs = Date.parse(now) - Date.now();

    const server = {
        snapshot,
        account,
        isReachable: true,
        sockets: new Set(),
        requests: [],
        routes: {
            'GET /account': () => server.account,
            'GET /tv/devices': [],
            'GET /calendars': [],
            'GET /calendars/google': { is_available: true, accounts: [] },
            'GET /events/later': [],
            'GET /sync': ({ query }) =>
                query.since === String(server.snapshot.version) ? createReply(204) : server.snapshot,
            ...routes,
        },

        /** Returns the received requests that match `route`, each as `{ body, query, headers }`. */
        getRequests: (route) => server.requests.filter(({ method, path }) => matchRoute(route, method, path)),

        /** Merges `changes` into the snapshot, bumps its version and pushes it. Returns the new version. */
        updateSnapshot(changes) {
            server.snapshot = { ...server.snapshot, ...changes, version: server.snapshot.version + 1 };
            server.sockets.forEach((socket) => socket.receive({ version: server.snapshot.version }));
            return server.snapshot.version;
        },

        setTime(isoTime) {
            clockOffsetMs = Date.parse(isoTime) - Date.now();
        },

        setReachable(isReachable) {
            server.isReachable = isReachable;
            if (!isReachable) [...server.sockets].forEach((socket) => socket.onclose?.({ code: 1006 }));
        },
    };

    async function resolveRoute(request) {
        const route = Object.keys(server.routes).findLast((key) => matchRoute(key, request.method, request.path));
        if (!route) return createErrorReply(404, 'not_found');
        const handler = server.routes[route];
        const params = { ...matchRoute(route, request.method, request.path).groups };
        const result = typeof handler === 'function' ? await handler({ ...request, params }) : handler;
        return result instanceof Reply ? result : createReply(result === undefined ? 204 : 200, result);
    }

    async function handleFetch(fetchRequest) {
        if (!server.isReachable) throw new TypeError('Network request failed.');
        const url = new URL(fetchRequest.url);
        const text = await fetchRequest.text();
        const request = {
            method: fetchRequest.method,
            path: url.pathname,
            query: Object.fromEntries(url.searchParams),
            headers: fetchRequest.headers,
            body: text ? JSON.parse(text) : undefined,
        };
        server.requests.push(request);

        const aborted = new Promise((resolve, reject) => {
            fetchRequest.signal.addEventListener('abort', () => reject(new Error('Request aborted.')));
        });
        const { status, body, headers } = await Promise.race([resolveRoute(request), aborted]);
        return new Response(body === undefined ? null : JSON.stringify(body), {
            status,
            headers: { 'X-Server-Time': new Date(Date.now() + clockOffsetMs).toISOString(), ...headers },
        });
    }

    globalThis.fetch = handleFetch;
    globalThis.WebSocket = createMockSocketClass(server);
    return server;
}
