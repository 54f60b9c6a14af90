import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import IconButton from '../../components/phone/IconButton';
import StackScreen from '../../components/phone/StackScreen';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, SPACING } from '../../constants/theme';
import { useSnapshot } from '../../hooks/useSnapshot';
import PlanBenefits from './PlanBenefits';
import PurchasePanel from './PurchasePanel';

const DEFAULT_AVATARS = ['🦊', '🐙'];

export default function PaywallScreen() {
    const snapshot = useSnapshot();
    const hasExpired = snapshot?.subscription.state === 'expired';
    const [leftAvatar, rightAvatar] = new Set([
        ...(snapshot?.members ?? []).map(({ avatar }) => avatar),
        ...DEFAULT_AVATARS,
    ]);

    return (
        <StackScreen
            navigation="none"
            action={<IconButton icon="settings" label="Settings" onPress={() => router.push('/settings')} />}
        >
            <View style={styles.introduction}>
                <View style={styles.picture} aria-hidden>
                    <EmojiImage emoji={leftAvatar} size={54} />
                    <EmojiImage emoji="📺" size={96} />
                    <EmojiImage emoji={rightAvatar} size={54} />
                </View>
                <ThemedText variant="title" role="heading" align="center" style={styles.title}>
                    {hasExpired ? 'Your stars are safe' : 'One plan for the whole family'}
                </ThemedText>
                {hasExpired ? (
                    <ThemedText color={COLORS.textSecondary} align="center">
                        Your subscription has ended. Routines, streaks and photos are all kept, and your TV comes back
                        as soon as you renew.
                    </ThemedText>
                ) : (
                    <PlanBenefits style={styles.benefits} />
                )}
            </View>
            <PurchasePanel />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, marginBottom: SPACING.sm },
    picture: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: SPACING.md },
    title: { alignSelf: 'center', maxWidth: 310 },
    benefits: { alignSelf: 'center', maxWidth: '100%', marginTop: SPACING.xs },
});
