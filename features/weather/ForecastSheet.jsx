import { openURL } from 'expo-linking';
import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import Button from '../../components/phone/Button';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import Sheet from '../../components/phone/Sheet';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, SPACING } from '../../constants/theme';
import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatRelativeDate } from '../../utils/formatTime';

function ProviderCredit({ text, url }) {
    if (url) return <Button role="link" variant="text" isCompact label={text} onPress={() => openURL(url)} />;
    return (
        <ThemedText variant="caption" align="center">
            {text}
        </ThemedText>
    );
}

export default function ForecastSheet({ weather, onClose }) {
    const placeLabel = useSnapshot().household.place_label;
    const today = useHouseholdTime((time) => time.date);

    return (
        <Sheet title={placeLabel} onClose={onClose}>
            <View accessible style={styles.current}>
                <EmojiImage emoji={weather.emoji} size={60} />
                <ThemedText variant="title">{weather.temperature}</ThemedText>
                <View style={styles.details}>
                    <ThemedText variant="bodyStrong">{weather.description}</ThemedText>
                    <ThemedText variant="caption" color={weather.isStale ? COLORS.warning : COLORS.textSecondary}>
                        Updated {weather.age}
                    </ThemedText>
                </View>
            </View>
            {weather.days.length > 0 && (
                <ListGroup>
                    {weather.days.map(({ date, emoji, description, high, low }) => (
                        <ListRow
                            key={date}
                            title={formatRelativeDate(date, today, 'EEEE')}
                            subtitle={description}
                            leading={<EmojiImage emoji={emoji} size={32} />}
                            accessory={
                                <ThemedText variant="bodyStrong" aria-label={`High ${high}, low ${low}`}>
                                    {high}
                                    <ThemedText color={COLORS.textSecondary}> / {low}</ThemedText>
                                </ThemedText>
                            }
                        />
                    ))}
                </ListGroup>
            )}
            {weather.credit && <ProviderCredit {...weather.credit} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    current: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    details: { flex: 1 },
});
