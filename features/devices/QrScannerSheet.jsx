import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Linking, StyleSheet, View } from 'react-native';

import Banner from '../../components/phone/Banner';
import Button from '../../components/phone/Button';
import EmptyState from '../../components/phone/EmptyState';
import Sheet from '../../components/phone/Sheet';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS, RADII } from '../../constants/theme';
import { parsePairingLink } from './pairingCode';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

export default function QrScannerSheet({ onScan, onClose }) {
    const [permission, requestPermission, refreshPermission] = useCameraPermissions({ request: true });
    const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);
    const [hasCameraFailed, setHasCameraFailed] = useState(false);

    // The user may grant the permission in the system settings and come back.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && refreshPermission());
        return () => subscription.remove();
    }, [refreshPermission]);

    function handleBarcode({ data }) {
        const code = parsePairingLink(data);
        if (code) onScan(code);
        else setHasScannedOtherCode(true);
    }

    function renderContent() {
        if (hasCameraFailed) {
            return (
                <EmptyState
                    emoji="📷"
                    title="The camera didn’t start"
                    message="You can type the code from the TV instead."
                />
            );
        }
        if (permission && !permission.granted) {
            return (
                <EmptyState
                    emoji="📷"
                    title="Camera access is off"
                    message="Starnest uses the camera only to scan the square on your TV."
                    actionLabel={permission.canAskAgain ? 'Allow camera' : 'Open settings'}
                    onAction={permission.canAskAgain ? requestPermission : () => Linking.openSettings()}
                />
            );
        }
        return (
            <>
                <View style={styles.viewfinder}>
                    {permission && (
                        <CameraView
                            testID="qr-camera"
                            barcodeScannerSettings={SCANNER_SETTINGS}
                            onBarcodeScanned={handleBarcode}
                            onMountError={() => setHasCameraFailed(true)}
                            style={StyleSheet.absoluteFill}
                        />
                    )}
                    <View style={styles.target} />
                </View>
                {hasScannedOtherCode ? (
                    <Banner tone="warning" message="That isn’t a Starnest code. Scan the square on your TV." />
                ) : (
                    <ThemedText color={COLORS.textSecondary} align="center">
                        Point the camera at the square on your TV.
                    </ThemedText>
                )}
            </>
        );
    }

    const footer = <Button label="Type the code instead" variant="secondary" onPress={onClose} />;
    return (
        <Sheet title="Scan the code" onClose={onClose} footer={footer}>
            {renderContent()}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    viewfinder: {
        alignItems: 'center',
        justifyContent: 'center',
        aspectRatio: 1,
        borderRadius: RADII.card,
        backgroundColor: COLORS.black,
        overflow: 'hidden',
    },
    target: { width: '62%', aspectRatio: 1, borderWidth: 3, borderColor: COLORS.white, borderRadius: RADII.card },
});
