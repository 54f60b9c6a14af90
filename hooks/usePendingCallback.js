import { useState } from 'react';

/** Returns `[run, isPending]`, where `isPending` is true until the promise of `callback` settles. */
export function usePendingCallback(callback) {
    const [isPending, setIsPending] = useState(false);

    async function runCallback() {
        setIsPending(true);
        try {
            await callback();
        } finally {
            setIsPending(false);
        }
    }

    return [runCallback, isPending];
}
