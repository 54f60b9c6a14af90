import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import { COLORS } from '../../constants/theme';
import { getColorPalette } from '../../utils/color';
import TvCard from '../components/TvCard';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import { memoByValue } from '../tasks/memoByValue';
import { COLUMN_GAP } from './dashboardLayout';
import MemberButton from './MemberButton';

/** The column of a parent with nothing due today. */
function NarrowColumn({ member, isRestDay, isFocused, onOpenMember }) {
    return (
        <TvCard
            role="group"
            aria-label={member.name}
            tintColor={getColorPalette(member.color).accent}
            style={styles.column}
        >
            <MemberButton
                member={member}
                density="narrow"
                isFocused={isFocused}
                onPress={() => onOpenMember(member.id)}
            />
            <View style={styles.status}>
                <EmojiImage emoji={isRestDay ? '🏖️' : '🎈'} size={scaleLength(52)} />
                <TvText variant="caption" color={COLORS.textSecondary} style={styles.statusText}>
                    {isRestDay ? 'Rest day' : 'Nothing today'}
                </TvText>
            </View>
        </TvCard>
    );
}

export default memoByValue(NarrowColumn);

const styles = StyleSheet.create({
    column: {
        flex: 1,
        marginRight: scaleLength(COLUMN_GAP),
        paddingHorizontal: scaleLength(8),
        paddingVertical: scaleLength(18),
    },
    status: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: scaleLength(8) },
    statusText: { textAlign: 'center' },
});
