import { ActivityIndicator, StyleSheet, View } from 'react-native';

import BrandMark from '../../components/BrandMark';
import Button from '../../components/phone/Button';
import ErrorState from '../../components/phone/ErrorState';
import ScreenBackground from '../../components/phone/ScreenBackground';
import { COLORS, SPACING } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';

export default function AccountLoadingScreen() {
    const accountQuery = useAccount();
    const { endSession } = useSession();
    const progress = (
        <View accessible role="progressbar" aria-label="Loading" style={styles.progress}>
            <BrandMark size={96} />
            <ActivityIndicator color={COLORS.accentText} />
        </View>
    );
    return (
        <ScreenBackground>
            {accountQuery.error ? (
                <ErrorState error={accountQuery.error} onRetry={accountQuery.refetch}>
                    <Button label="Sign out" variant="text" onPress={endSession} />
                </ErrorState>
            ) : (
                progress
            )}
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    progress: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxl },
});
