import { StyleSheet, View } from 'react-native';

import ThemedText from '../../components/phone/ThemedText';
import Touchable from '../../components/phone/Touchable';
import { SIZES, SPACING } from '../../constants/theme';
import { useOpenLink } from './useOpenLink';

export default function LegalLinks({ subscription }) {
    const openLink = useOpenLink();
    const links = [
        { label: 'Terms', url: subscription.terms_url },
        { label: 'Privacy', url: subscription.privacy_url },
    ];
    return (
        <View style={styles.row}>
            {links.map(({ label, url }) => (
                <Touchable key={label} role="link" onPress={() => openLink(url)} style={styles.link}>
                    <ThemedText variant="caption" style={styles.label}>
                        {label}
                    </ThemedText>
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center' },
    link: { justifyContent: 'center', minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
    label: { textDecorationLine: 'underline' },
});
