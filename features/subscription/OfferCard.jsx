import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import Card from '../../components/phone/Card';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, SPACING } from '../../constants/theme';
import { formatCount } from '../../utils/formatCount';
import { formatPrice } from './subscriptionText';

export default function OfferCard({ offer }) {
    const { trialPeriod } = offer;
    return (
        <Card accessible style={styles.card}>
            <View style={styles.labels}>
                <ThemedText variant="cardTitle">
                    {trialPeriod ? `${formatCount(trialPeriod.value, trialPeriod.unit)} free` : 'Family plan'}
                </ThemedText>
                <ThemedText>{trialPeriod ? `then ${formatPrice(offer)}` : formatPrice(offer)}</ThemedText>
            </View>
            <Icon name="check-circle" size={22} color={COLORS.accentText} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.md,
        paddingVertical: 14,
        borderColor: COLORS.accent,
        backgroundColor: COLORS.accentTint,
    },
    labels: { flex: 1 },
});
