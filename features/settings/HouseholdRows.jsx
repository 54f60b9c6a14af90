import { useState } from 'react';

import ListRow from '../../components/phone/ListRow';
import OptionRow from '../../components/phone/OptionRow';
import RenameSheet from '../../components/phone/RenameSheet';
import { useConfirm } from '../../hooks/useOverlay';
import { useUpdateHousehold } from '../../hooks/useUpdateHousehold';
import CitySheet from './CitySheet';
import { CLOCK_FORMAT_OPTIONS, formatTimeZone, toLocationFields, UNIT_OPTIONS } from './householdForm';
import TimeZoneSheet from './TimeZoneSheet';

export default function HouseholdRows({ household }) {
    const [openSheet, setOpenSheet] = useState(null);
    const confirm = useConfirm();
    const { mutate: updateHousehold } = useUpdateHousehold();
    // The sheet shows a failed rename itself.
    const { mutateAsync: renameHousehold } = useUpdateHousehold({ onError: undefined });
    const closeSheet = () => setOpenSheet(null);

    async function handleSelectCity(city) {
        const shouldChangeTimeZone =
            city.timezone !== household.timezone &&
            (await confirm({
                title: 'Change the time zone too?',
                message: `${city.name} uses ${formatTimeZone(city.timezone)}. Routines, events and the TV’s clock follow the time zone.`,
                confirmLabel: 'Change time zone',
                cancelLabel: 'Keep my time zone',
            }));
        updateHousehold({ ...toLocationFields(city), ...(shouldChangeTimeZone && { timezone: city.timezone }) });
    }

    return (
        <>
            <ListRow icon="home" title="Name" value={household.name} onPress={() => setOpenSheet('name')} />
            <ListRow
                icon="map-pin"
                title="Location"
                value={household.place_label}
                onPress={() => setOpenSheet('city')}
            />
            <ListRow
                icon="globe"
                title="Time zone"
                value={formatTimeZone(household.timezone)}
                onPress={() => setOpenSheet('timeZone')}
            />
            <OptionRow
                icon="thermometer"
                label="Temperature"
                options={UNIT_OPTIONS}
                value={household.units}
                onChange={(units) => updateHousehold({ units })}
            />
            <OptionRow
                icon="clock"
                label="Clock"
                options={CLOCK_FORMAT_OPTIONS}
                value={household.clock_format}
                onChange={(clockFormat) => updateHousehold({ clock_format: clockFormat })}
            />
            {openSheet === 'name' && (
                <RenameSheet
                    title="Rename household"
                    name={household.name}
                    onRename={(name) => renameHousehold({ name })}
                    onClose={closeSheet}
                />
            )}
            {openSheet === 'city' && <CitySheet onSelect={handleSelectCity} onClose={closeSheet} />}
            {openSheet === 'timeZone' && (
                <TimeZoneSheet
                    value={household.timezone}
                    onSelect={(timezone) => updateHousehold({ timezone })}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
