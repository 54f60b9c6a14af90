import { router } from 'expo-router';
import { useState } from 'react';

import IconButton from '../../components/phone/IconButton';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import { hasPeriodEnded } from '../routines/days-off/excusedPeriodForm';
import ExcusedPeriodSheet from '../routines/days-off/ExcusedPeriodSheet';

export default function DaysOffRow({ periods, today }) {
    const [isAdding, setIsAdding] = useState(false);
    const plannedCount = periods.filter((period) => !hasPeriodEnded(period, today)).length;
    return (
        <ListGroup>
            <ListRow
                icon="umbrella"
                title="Days off"
                subtitle={plannedCount > 0 ? `${plannedCount} planned` : 'Sick or away? Keep streaks safe'}
                onPress={() => router.push('/days-off')}
                accessory={<IconButton icon="plus" label="Add days off" onPress={() => setIsAdding(true)} />}
            />
            {isAdding && <ExcusedPeriodSheet onClose={() => setIsAdding(false)} />}
        </ListGroup>
    );
}
