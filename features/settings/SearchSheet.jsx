import { FlatList } from 'react-native';

import QueryBoundary from '../../components/phone/QueryBoundary';
import SearchField from '../../components/phone/SearchField';
import Sheet from '../../components/phone/Sheet';
import Skeleton from '../../components/phone/Skeleton';

/** A full-height sheet with a search field above the rows of `query`. `emptyState` replaces an empty result. */
export default function SearchSheet({
    title,
    searchLabel,
    searchText,
    onSearch,
    query,
    getKey,
    renderItem,
    emptyState,
    onClose,
}) {
    return (
        <Sheet title={title} onClose={onClose} isTall isScrollable={false}>
            <SearchField label={searchLabel} value={searchText} onChangeText={onSearch} autoFocus />
            <QueryBoundary query={query} skeleton={<Skeleton count={4} height={52} />}>
                {(items) => (
                    <FlatList
                        data={items}
                        keyExtractor={getKey}
                        renderItem={({ item }) => renderItem(item)}
                        initialNumToRender={14}
                        keyboardShouldPersistTaps="handled"
                        ListEmptyComponent={emptyState}
                    />
                )}
            </QueryBoundary>
        </Sheet>
    );
}
