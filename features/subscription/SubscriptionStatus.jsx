import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import Icon from '../../components/Icon';
import Card from '../../components/phone/Card';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS } from '../../constants/theme';
import { describeRenewal, STATE_APPEARANCES } from './subscriptionText';

export default function SubscriptionStatus({ subscription, utcOffsets, onPress }) {
    const { title, emoji, tintColor } = STATE_APPEARANCES[subscription.state];
    const renewal = describeRenewal(subscription, utcOffsets);
    return (
        <Card
            accessible
            aria-label={`Subscription: ${title}. ${renewal}`}
            tintColor={tintColor}
            onPress={onPress}
            style={styles.card}
        >
            <EmojiImage emoji={emoji} size={44} />
            <View style={styles.labels}>
                <ThemedText variant="cardTitle">{title}</ThemedText>
                <ThemedText variant="detail">{renewal}</ThemedText>
            </View>
            {onPress && <Icon name="chevron-right" size={18} color={COLORS.textSecondary} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 14 },
    labels: { flex: 1 },
});
