import { useState } from 'react';

import ListRow from '../../components/phone/ListRow';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useUpdateHousehold } from '../../hooks/useUpdateHousehold';
import { formatClockTime } from '../../utils/formatTime';
import { parseTimeOfDay } from '../../utils/timeOfDay';
import DurationRow from './DurationRow';
import NightHoursSheet from './NightHoursSheet';

const IDLE_MINUTE_PRESETS = [1, 5, 15, 30];
const SLIDE_SECOND_PRESETS = [5, 10, 30, 60];

function formatNightHours(household) {
    if (!household.night_hours_enabled) return 'Off';
    return [household.night_starts_at, household.night_ends_at]
        .map((time) => formatClockTime(parseTimeOfDay(time), household.clock_format))
        .join(' – ');
}

export default function SlideshowRows() {
    const household = useSnapshot()?.household;
    const { mutate: updateHousehold } = useUpdateHousehold();
    const [isNightSheetOpen, setIsNightSheetOpen] = useState(false);
    if (!household) return null;

    return (
        <>
            <DurationRow
                title="Start photos after"
                message="How long the TV waits after the last press of the remote."
                icon="clock"
                unit="min"
                presets={IDLE_MINUTE_PRESETS}
                value={household.idle_minutes}
                onChange={(minutes) => updateHousehold({ idle_minutes: minutes })}
            />
            <DurationRow
                title="Show each photo for"
                message="How long a photo stays on the TV before the next one fades in."
                icon="image"
                unit="s"
                presets={SLIDE_SECOND_PRESETS}
                value={household.slide_seconds}
                onChange={(seconds) => updateHousehold({ slide_seconds: seconds })}
            />
            <ListRow
                title="Night hours"
                icon="moon"
                value={formatNightHours(household)}
                onPress={() => setIsNightSheetOpen(true)}
            />
            {isNightSheetOpen && <NightHoursSheet household={household} onClose={() => setIsNightSheetOpen(false)} />}
        </>
    );
}
