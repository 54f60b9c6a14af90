import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { EMOJI_CATEGORIES } from '../../constants/emoji';
import { SPACING } from '../../constants/theme';
import { searchEmoji } from '../../utils/emoji';
import EmojiGrid from './EmojiGrid';
import EmptyState from './EmptyState';
import SearchField from './SearchField';
import SectionLabel from './SectionLabel';
import Sheet from './Sheet';

function getSections(query, firstCategory) {
    if (query.trim()) {
        const entries = searchEmoji(query);
        return entries.length > 0 ? [{ key: 'results', title: 'Results', entries }] : [];
    }
    const firstIndex = EMOJI_CATEGORIES.findIndex((category) => category.key === firstCategory);
    return [...EMOJI_CATEGORIES.slice(firstIndex), ...EMOJI_CATEGORIES.slice(0, firstIndex)];
}

/** `firstCategory` is a key of EMOJI_CATEGORIES. A press calls `onClose()` and then `onSelect(character)`. */
export default function EmojiPickerSheet({
    title = 'Choose a picture',
    value,
    firstCategory = 'care',
    onSelect,
    onClose,
}) {
    const [query, setQuery] = useState('');

    function handleSelect(character) {
        onClose();
        onSelect(character);
    }

    const renderSection = ({ item }) => (
        <View style={styles.section}>
            <SectionLabel title={item.title} />
            <EmojiGrid
                characters={item.entries.map((entry) => entry.character)}
                value={value}
                onChange={handleSelect}
            />
        </View>
    );

    return (
        <Sheet title={title} onClose={onClose} isTall isScrollable={false}>
            <SearchField label="Search pictures" value={query} onChangeText={setQuery} />
            <FlatList
                data={getSections(query, firstCategory)}
                renderItem={renderSection}
                initialNumToRender={3}
                keyboardShouldPersistTaps="handled"
                ListEmptyComponent={
                    <EmptyState emoji="🔍" title="No pictures found" message="Try a simpler word, like “dog”." />
                }
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    section: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
