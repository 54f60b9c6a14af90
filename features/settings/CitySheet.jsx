import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import EmptyState from '../../components/phone/EmptyState';
import ListRow from '../../components/phone/ListRow';
import { MINUTE_MS } from '../../constants/time';
import { useApi } from '../../hooks/useApi';
import { formatTimeZone } from './householdForm';
import SearchSheet from './SearchSheet';

const MIN_SEARCH_LENGTH = 2;
const EMPTY_QUERY = { data: [] };

/** Closes once `onSelect(city)` resolves, so that a confirmation opens in this sheet's modal. */
export default function CitySheet({ onSelect, onClose }) {
    const api = useApi();
    const [searchText, setSearchText] = useState('');
    const term = searchText.trim();
    const isSearching = term.length >= MIN_SEARCH_LENGTH;
    const citiesQuery = useQuery({
        queryKey: ['cities', term],
        queryFn: async ({ signal }) => (await api.GET('/cities', { params: { query: { query: term } }, signal })).data,
        enabled: isSearching,
        placeholderData: keepPreviousData,
        staleTime: Infinity,
        gcTime: MINUTE_MS,
        meta: { isPersisted: false, isVersionIndependent: true },
    });

    async function handleSelect(city) {
        await onSelect(city);
        onClose();
    }

    return (
        <SearchSheet
            title="Town or city"
            searchLabel="Search for a town or city"
            searchText={searchText}
            onSearch={setSearchText}
            query={isSearching ? citiesQuery : EMPTY_QUERY}
            getKey={(city) => `${city.lat},${city.lon},${city.name}`}
            renderItem={(city) => (
                <ListRow
                    icon="map-pin"
                    title={city.name}
                    subtitle={`${city.country} · ${formatTimeZone(city.region)}`}
                    trailing={null}
                    onPress={() => handleSelect(city)}
                />
            )}
            emptyState={
                isSearching ? (
                    <EmptyState
                        emoji="🔍"
                        title="No places found"
                        message="Check the spelling, or try the nearest larger town."
                    />
                ) : (
                    <EmptyState emoji="⛅" title="Where do you live?" message="The TV shows the weather there." />
                )
            }
            onClose={onClose}
        />
    );
}
