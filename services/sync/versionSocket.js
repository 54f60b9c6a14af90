const HEARTBEAT_INTERVAL_MS = 25_000;
const ANSWER_TIMEOUT_MS = 10_000;
const BASE_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 5000;

function getReconnectDelayMs(failureCount) {
    const ceilingMs = Math.min(MAX_RECONNECT_DELAY_MS, BASE_RECONNECT_DELAY_MS * 2 ** failureCount);
    // Jitter spreads the reconnections of all TVs after a server restart.
    return ceilingMs * (0.5 + Math.random() / 2);
}

/**
 * Keeps a socket to /ws open, and reconnects forever. Calls `onVersion` for each pushed version (the first arrives
 * right after a connect) and `onDisconnect` at the start of each outage. Returns a function that closes it.
 */
export function openVersionSocket({ apiUrl, token, onVersion, onDisconnect }) {
    let socket = null;
    let timer = null;
    let failureCount = 0;

    function setTimer(callback, delayMs) {
        clearTimeout(timer);
        timer = setTimeout(callback, delayMs);
    }

    function closeSocket() {
        clearTimeout(timer);
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
    }

    function handleFailure() {
        closeSocket();
        setTimer(connectSocket, getReconnectDelayMs(failureCount));
        failureCount += 1;
        if (failureCount === 1) onDisconnect();
    }

    function sendHeartbeat() {
        socket.send(JSON.stringify({ type: 'ping' }));
        setTimer(handleFailure, ANSWER_TIMEOUT_MS);
    }

    function handleMessage({ data }) {
        failureCount = 0;
        setTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
        const { version } = JSON.parse(data);
        if (version !== undefined) onVersion(version);
    }

    function connectSocket() {
        socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
        socket.onopen = () => socket.send(JSON.stringify({ token }));
        socket.onmessage = handleMessage;
        socket.onclose = handleFailure;
        setTimer(handleFailure, ANSWER_TIMEOUT_MS);
    }

    connectSocket();
    return closeSocket;
}
