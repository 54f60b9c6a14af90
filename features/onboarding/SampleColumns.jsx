import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import MemberAvatar from '../../components/MemberAvatar';
import Card from '../../components/phone/Card';
import CheckMark from '../../components/phone/CheckMark';
import { COLOR_PRESETS, COLORS, RADII, SPACING } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';

const COLUMNS = [
    { avatar: '🦊', icons: ['🛏️', '🥣', '🪥'], doneCount: 2 },
    { avatar: '🐙', icons: ['👕', '🪥', '🐶'], doneCount: 1 },
    { avatar: '🦄', icons: ['🥣', '👟', '🎒'], doneCount: 3 },
].map((column, index) => ({ ...column, color: COLOR_PRESETS[index].color }));

/** An illustration of the TV's member columns. */
export default function SampleColumns() {
    return (
        <View aria-hidden style={styles.frame}>
            <View style={styles.screen}>
                {COLUMNS.map(({ icons, doneCount, ...member }) => (
                    <Card key={member.avatar} tintColor={member.color} style={styles.column}>
                        <MemberAvatar member={member} size={48} progress={doneCount / icons.length} />
                        {icons.map((icon, index) => (
                            <View
                                key={icon}
                                style={[
                                    styles.task,
                                    index < doneCount && { backgroundColor: getColorPalette(member.color).tint },
                                ]}
                            >
                                <EmojiImage emoji={icon} size={22} />
                                <CheckMark isChecked={index < doneCount} color={member.color} size={16} />
                            </View>
                        ))}
                    </Card>
                ))}
            </View>
            <View style={styles.stand} />
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
    screen: {
        flexDirection: 'row',
        gap: SPACING.sm,
        padding: SPACING.md,
        borderWidth: 3,
        borderColor: COLORS.surfaceRaised,
        borderRadius: RADII.card,
    },
    column: { flex: 1, alignItems: 'center', gap: 6, padding: SPACING.sm, borderRadius: RADII.input },
    task: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'stretch',
        justifyContent: 'space-between',
        padding: 6,
        borderRadius: RADII.tile,
        backgroundColor: COLORS.glass,
    },
    stand: {
        alignSelf: 'center',
        width: 110,
        height: 5,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.surfaceRaised,
    },
});
