import { router } from 'expo-router';

import ListRow from '../../components/phone/ListRow';
import { useCalendars } from './useCalendars';

function formatSummary(links) {
    if (links.some(({ status }) => status === 'auth_error')) return 'Reconnect';
    return links.filter(({ enabled }) => enabled).length || 'None';
}

export default function CalendarSettingsRow() {
    const links = useCalendars().data;
    return (
        <ListRow
            icon="calendar"
            title="Calendars"
            value={links && formatSummary(links)}
            onPress={() => router.push('/calendars')}
        />
    );
}
