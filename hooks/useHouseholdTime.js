import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { toLocalTime } from '../utils/localTime';
import { useServerClock } from './useServerClock';

export const UtcOffsetsContext = createContext(undefined);

const UTC_ONLY_OFFSETS = [{ starts_at: '1970-01-01T00:00:00Z', offset_minutes: 0 }];

/**
 * Returns `{ nowMs, date, minuteOfDay }` in the household's time zone, and renders again each minute.
 * With `select`, returns its result and renders only when that changes.
 */
export function useHouseholdTime(select = (time) => time) {
    const utcOffsets = useContext(UtcOffsetsContext) ?? UTC_ONLY_OFFSETS;
    const selectTime = useShallow(({ nowMs }) => select({ nowMs, ...toLocalTime(nowMs, utcOffsets) }));
    return useStore(useServerClock().store, selectTime);
}
