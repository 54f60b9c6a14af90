import { StyleSheet, View } from 'react-native';

import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import EventRow from './EventRow';

/** Renders an item of agendaItems.js. The entries of one day draw one card between them. */
export default function AgendaItem({ item, onOpenEntry, onAddEvent }) {
    if (item.type === 'heading') return <SectionLabel title={item.title} style={styles.heading} />;
    if (item.type === 'placeholder') {
        return (
            <ListGroup style={styles.sectionEnd}>
                <ListRow icon="plus" title="Nothing planned" subtitle="Add an event" onPress={onAddEvent} />
            </ListGroup>
        );
    }
    return (
        <View
            style={[
                styles.cardSegment,
                item.isFirst && styles.cardTop,
                item.isLast && [styles.cardBottom, styles.sectionEnd],
            ]}
        >
            <EventRow entry={item.entry} detail={item.detail} onPress={onOpenEntry} />
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { marginBottom: SPACING.sm },
    sectionEnd: { marginBottom: SPACING.md },
    cardSegment: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.glass },
    cardTop: {
        paddingTop: SPACING.sm,
        borderTopWidth: 1,
        borderTopLeftRadius: RADII.card,
        borderTopRightRadius: RADII.card,
    },
    cardBottom: {
        paddingBottom: SPACING.sm,
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card,
    },
});
