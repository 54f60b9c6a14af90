import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { scaleLength } from '../scale';
import MemberCounters from '../tasks/MemberCounters';
import { countDoneItems, formatProgress } from '../tasks/taskItems';
import MemberButton, { MEMBER_BUTTON_HEIGHT } from './MemberButton';

const MARGIN = 16;
const COUNTERS_HEIGHT = 58;

/** The canvas height that the header takes from its column. */
export function getHeaderHeight(density) {
    return MEMBER_BUTTON_HEIGHT + (density === 'wide' ? 0 : COUNTERS_HEIGHT) + MARGIN;
}

/** A member's avatar, progress and counters. */
function ColumnHeader({ column, density, columnWidth, isFocused, starFlightRef, onOpenMember }) {
    const { memberDay, visibleItems } = column;
    const { member, starsToday } = memberDay;
    const hasTasks = visibleItems.length > 0;
    const isWide = density === 'wide';

    return (
        <View style={[styles.header, isWide && styles.wideHeader, { height: scaleLength(getHeaderHeight(density)) }]}>
            <View style={isWide && styles.fill}>
                <MemberButton
                    member={member}
                    progress={hasTasks ? countDoneItems(visibleItems) / visibleItems.length : undefined}
                    caption={hasTasks ? formatProgress(visibleItems) : undefined}
                    density={density}
                    isFocused={isFocused}
                    onPress={() => onOpenMember(member.id)}
                />
            </View>
            <MemberCounters
                member={member}
                starsToday={starsToday}
                density={density}
                columnWidth={columnWidth}
                starFlightRef={starFlightRef}
            />
        </View>
    );
}

export default memo(ColumnHeader);

const styles = StyleSheet.create({
    // The header is above the rows so that the stars fly over them.
    header: { justifyContent: 'space-between', paddingBottom: scaleLength(MARGIN), zIndex: 1 },
    wideHeader: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(28) },
    fill: { flex: 1 },
});
