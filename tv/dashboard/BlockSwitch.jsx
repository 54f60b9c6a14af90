import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import AccentFill from '../../components/AccentFill';
import { COLORS, RADII } from '../../constants/theme';
import Focusable from '../components/Focusable';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import BlockLabel from '../tasks/BlockLabel';

function BlockSwitch({ block, isShowingAll, isFocused, onToggle }) {
    const unselectedColor = isFocused ? COLORS.textOnLight : COLORS.textSecondary;
    return (
        <Focusable
            role="switch"
            aria-label="Show all"
            aria-checked={isShowingAll}
            isFocused={isFocused}
            onPress={onToggle}
            style={styles.control}
        >
            <View style={styles.segment}>
                {!isShowingAll && <AccentFill />}
                <BlockLabel block={block} variant="label" color={isShowingAll ? unselectedColor : COLORS.white} />
            </View>
            <View style={styles.segment}>
                {isShowingAll && <AccentFill />}
                <TvText variant="label" color={isShowingAll ? COLORS.white : unselectedColor}>
                    Show all
                </TvText>
            </View>
        </Focusable>
    );
}

export default memo(BlockSwitch);

const styles = StyleSheet.create({
    control: {
        flexDirection: 'row',
        padding: scaleLength(8),
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.border,
    },
    segment: {
        justifyContent: 'center',
        height: scaleLength(56),
        paddingHorizontal: scaleLength(25),
        borderRadius: RADII.capsule,
        overflow: 'hidden',
    },
});
