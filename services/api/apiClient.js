import createClient from 'openapi-fetch';

import { ApiError, createResponseError, NETWORK_ERROR_CODE } from './ApiError';

const DEFAULT_TIMEOUT_MS = 10_000;
const METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];

/**
 * Returns an openapi-fetch client whose calls throw an ApiError on every failure and accept a `timeoutMs` option.
 *
 * @returns {Pick<import('openapi-fetch').Client<import('./schema').paths>, 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'>}
 */
export function createApiClient({ apiUrl, session, serverClock, connectionStore }) {
    const client = createClient({ baseUrl: apiUrl });

    async function requestWithTimeout(method, path, { timeoutMs = DEFAULT_TIMEOUT_MS, signal, ...options }) {
        const controller = new AbortController();
        const abortRequest = () => controller.abort();
        const timer = setTimeout(abortRequest, timeoutMs);
        signal?.addEventListener('abort', abortRequest);
        try {
            return await client.request(method, path, { ...options, signal: controller.signal });
        } catch (cause) {
            if (signal?.aborted) throw cause;
            throw new ApiError({ code: NETWORK_ERROR_CODE, detail: `${method} ${path} got no answer.`, cause });
        } finally {
            clearTimeout(timer);
        }
    }

    function checkResponse({ response, error }) {
        const serverTime = response.headers.get('X-Server-Time');
        if (serverTime) serverClock.setServerTime(Date.parse(serverTime));
        // A captive portal answers 200 too, but without X-Server-Time.
        if (response.ok && serverTime) return;
        const retryAfter = response.headers.get('Retry-After');
        throw createResponseError({ status: response.status, body: error, retryAfter });
    }

    async function sendRequest(method, path, options = {}) {
        const token = session.getToken();
        const headers = token ? { Authorization: `Bearer ${token}`, ...options.headers } : options.headers;
        try {
            const result = await requestWithTimeout(method, path, { ...options, headers });
            checkResponse(result);
            connectionStore.setState({ isOffline: false });
            return result;
        } catch (error) {
            if (error.code === NETWORK_ERROR_CODE) connectionStore.setState({ isOffline: true });
            else if (error.isTransient === false) connectionStore.setState({ isOffline: false });
            // The comparison keeps a late answer to an earlier token from ending the session that replaced it.
            if (error.code === 'not_authenticated' && token && token === session.getToken()) await session.endSession();
            throw error;
        }
    }

    return Object.fromEntries(METHODS.map((method) => [method, (path, options) => sendRequest(method, path, options)]));
}
