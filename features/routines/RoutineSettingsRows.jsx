import { router } from 'expo-router';

import ListRow from '../../components/phone/ListRow';
import ToggleRow from '../../components/phone/ToggleRow';
import { useSnapshot } from '../../hooks/useSnapshot';
import { useUpdateHousehold } from '../../hooks/useUpdateHousehold';

export default function RoutineSettingsRows() {
    const { household, rewards } = useSnapshot();
    const updateHousehold = useUpdateHousehold();
    return (
        <>
            <ListRow icon="gift" title="Rewards" value={rewards.length} onPress={() => router.push('/rewards')} />
            <ListRow icon="umbrella" title="Days off" onPress={() => router.push('/days-off')} />
            <ToggleRow
                icon="eye"
                label="Later blocks are view-only"
                subtitle="Stops bedtime being ticked at breakfast"
                value={household.later_blocks_view_only}
                onChange={(isViewOnly) => updateHousehold.mutate({ later_blocks_view_only: isViewOnly })}
            />
        </>
    );
}
