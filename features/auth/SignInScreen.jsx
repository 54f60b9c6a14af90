import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import BrandMark from '../../components/BrandMark';
import Button from '../../components/phone/Button';
import StackScreen from '../../components/phone/StackScreen';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, SPACING } from '../../constants/theme';
import CredentialsForm from './CredentialsForm';

export default function SignInScreen() {
    return (
        <StackScreen navigation="none">
            <View style={styles.brand}>
                <BrandMark size={76} />
                <ThemedText variant="title" role="heading">
                    Starnest
                </ThemedText>
                <ThemedText color={COLORS.textSecondary} align="center" style={styles.tagline}>
                    Calmer mornings, on the TV you already own.
                </ThemedText>
            </View>
            <CredentialsForm />
            <Button label="Join with an invitation" variant="text" onPress={() => router.push('/join')} />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    brand: { alignItems: 'center', gap: SPACING.sm, marginBottom: SPACING.md },
    tagline: { fontSize: 15 },
});
