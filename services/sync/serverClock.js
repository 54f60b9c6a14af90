import { focusManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { MINUTE_MS } from '../../constants/time';

const STORAGE_KEY = 'starnest.serverClock';
// A smaller difference is network latency, not a clock error.
const OFFSET_TOLERANCE_MS = 1000;

/** The device's clock, corrected by the server's. `store.nowMs` advances at the start of each minute. */
export function createServerClock(cacheStorage) {
    const store = createStore(() => ({ nowMs: Date.now() }));
    let offsetMs = 0;
    // Until the first answer: the last known server time minus the monotonic time at start-up.
    let resumeOffsetMs = -Infinity;
    let timer = null;

    function getNowMs() {
        // A TV without a battery can boot with its clock in the past, and then resumes from the last server time.
        return Math.max(Date.now() + offsetMs, Math.round(performance.now() + resumeOffsetMs));
    }

    function publishTime() {
        const nowMs = getNowMs();
        store.setState({ nowMs });
        clearTimeout(timer);
        timer = setTimeout(publishTime, MINUTE_MS - (nowMs % MINUTE_MS));
    }

    return {
        store,
        getNowMs,

        async restore() {
            const stored = JSON.parse(await cacheStorage.getItem(STORAGE_KEY));
            if (!stored) return;
            offsetMs = stored.offsetMs;
            resumeOffsetMs = stored.serverTimeMs - performance.now();
        },

        setServerTime(serverTimeMs) {
            const hasJumped = Math.abs(serverTimeMs - getNowMs()) > OFFSET_TOLERANCE_MS;
            const measuredOffsetMs = serverTimeMs - Date.now();
            if (Math.abs(measuredOffsetMs - offsetMs) > OFFSET_TOLERANCE_MS) offsetMs = measuredOffsetMs;
            resumeOffsetMs = -Infinity;
            if (hasJumped && timer !== null) publishTime();
            cacheStorage.setItem(STORAGE_KEY, JSON.stringify({ offsetMs, serverTimeMs })).catch(console.error);
        },

        /** Starts publishing the time. Returns a function that stops it. */
        start() {
            publishTime();
            // Timers do not run in standby.
            const unsubscribe = focusManager.subscribe(publishTime);
            return () => {
                unsubscribe();
                clearTimeout(timer);
                timer = null;
            };
        },
    };
}
