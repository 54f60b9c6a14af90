import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import CheckMark from '../../components/phone/CheckMark';
import EmptyState from '../../components/phone/EmptyState';
import ListRow from '../../components/phone/ListRow';
import { useApi } from '../../hooks/useApi';
import { formatTimeZone } from './householdForm';
import SearchSheet from './SearchSheet';

const toSearchKey = (text) => text.toLowerCase().replace(/[\s_/]/g, '');

/** Returns the `timeZones` that contain `searchText`, with `selectedZone` first. */
function filterTimeZones(timeZones, searchText, selectedZone) {
    const searchKey = toSearchKey(searchText);
    return [...new Set([selectedZone, ...timeZones])].filter((zone) => toSearchKey(zone).includes(searchKey));
}

export default function TimeZoneSheet({ value, onSelect, onClose }) {
    const api = useApi();
    const [searchText, setSearchText] = useState('');
    const timeZonesQuery = useQuery({
        queryKey: ['timezones'],
        queryFn: async ({ signal }) => (await api.GET('/timezones', { signal })).data,
        select: (timeZones) => filterTimeZones(timeZones, searchText, value),
        staleTime: Infinity,
        meta: { isPersisted: false, isVersionIndependent: true },
    });

    function handleSelect(timeZone) {
        onClose();
        onSelect(timeZone);
    }

    return (
        <SearchSheet
            title="Time zone"
            searchLabel="Search time zones"
            searchText={searchText}
            onSearch={setSearchText}
            query={timeZonesQuery}
            getKey={(timeZone) => timeZone}
            renderItem={(timeZone) => (
                <ListRow
                    role="radio"
                    aria-checked={timeZone === value}
                    title={formatTimeZone(timeZone)}
                    trailing={<CheckMark isChecked={timeZone === value} size={24} />}
                    onPress={() => handleSelect(timeZone)}
                />
            )}
            emptyState={
                <EmptyState emoji="🔍" title="No time zones found" message="Try your capital city, like “London”." />
            }
            onClose={onClose}
        />
    );
}
