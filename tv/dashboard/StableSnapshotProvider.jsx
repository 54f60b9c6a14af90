import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

import { SnapshotContext, useSnapshot } from '../../hooks/useSnapshot';

function omitCompletionFields({ version, completions, members, ...snapshot }) {
    return { ...snapshot, members: members.map(({ star_balance, ...member }) => member) };
}

/**
 * Provides the snapshot without `version`, `completions` and `star_balance`, so that the clock, weather and agenda
 * do not render when a completion is synced. useQueuedSnapshot() still returns every field.
 */
export default function StableSnapshotProvider({ children }) {
    const snapshot = omitCompletionFields(useSnapshot());
    const [previousSnapshot, setPreviousSnapshot] = useState(snapshot);
    const stableSnapshot = replaceEqualDeep(previousSnapshot, snapshot);
    if (stableSnapshot !== previousSnapshot) setPreviousSnapshot(stableSnapshot);

    return <SnapshotContext value={stableSnapshot}>{children}</SnapshotContext>;
}
