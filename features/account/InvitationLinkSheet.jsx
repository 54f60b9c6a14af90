import { Share, StyleSheet } from 'react-native';

import Button from '../../components/phone/Button';
import Card from '../../components/phone/Card';
import Sheet from '../../components/phone/Sheet';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, SPACING } from '../../constants/theme';
import { useToast } from '../../hooks/useOverlay';

export default function InvitationLinkSheet({ invitation, onClose }) {
    const { showToast } = useToast();

    function handleShare() {
        Share.share({ message: `Join our family on Starnest: ${invitation.url}` }).catch(() =>
            showToast('Sharing didn’t open. You can pass on the code instead.', { tone: 'error' }),
        );
    }

    return (
        <Sheet
            title="Invitation ready"
            footer={<Button label="Share the link" icon="share" onPress={handleShare} />}
            onClose={onClose}
        >
            <ThemedText color={COLORS.textSecondary}>
                Send the link, or have them choose “Join with an invitation” and type this code.
            </ThemedText>
            <Card style={styles.card}>
                <ThemedText variant="headline" align="center" selectable style={styles.code}>
                    {invitation.code}
                </ThemedText>
                <ThemedText variant="caption" align="center" selectable>
                    {invitation.url}
                </ThemedText>
            </Card>
            <ThemedText variant="caption">
                It works once, for 7 days, and is only shown now. Whoever uses it becomes a co-parent.
            </ThemedText>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    card: { gap: SPACING.sm },
    code: { letterSpacing: 3 },
});
