import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'starnest.completionQueue';
// The queue holds writes that the server lacks, so a new version needs a `migrate` option for the stored entries.
const FORMAT_VERSION = 1;

/**
 * The persisted, ordered completions and undos of this TV. Entries have the shape that applyPendingCompletions()
 * takes. An entry that the server has accepted also has `version`, the household version that contains it.
 */
export function createCompletionQueue(queueStorage) {
    // After a failed write the entries stay in memory, and the next change writes all of them again.
    const storage = { ...queueStorage, setItem: (key, value) => queueStorage.setItem(key, value).catch(console.error) };
    const store = createStore(
        persist(() => ({ entries: [] }), {
            name: STORAGE_KEY,
            version: FORMAT_VERSION,
            storage: createJSONStorage(() => storage),
            skipHydration: true,
        }),
    );

    function updateEntries(update) {
        store.setState(({ entries }) => ({ entries: update(entries) }));
    }

    return {
        store,
        restore: store.persist.rehydrate,
        addEntry: (entry) => updateEntries((entries) => [...entries, entry]),
        acceptEntry: (entry, version) =>
            updateEntries((entries) => entries.map((other) => (other === entry ? { ...entry, version } : other))),
        removeEntries: (shouldRemove) => updateEntries((entries) => entries.filter((entry) => !shouldRemove(entry))),
    };
}

export function isEntryUnsent(entry) {
    return entry.version === undefined;
}

export function isEntryInSnapshot(entry, snapshotVersion) {
    return !isEntryUnsent(entry) && entry.version <= snapshotVersion;
}
