import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import EmojiImage from '../../components/EmojiImage';
import { COLORS, RADII } from '../../constants/theme';
import { applyOpacity } from '../../utils/color';
import BrandLockup from '../components/BrandLockup';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';
import PairingCode from './PairingCode';
import { usePairing } from './usePairing';

const STEPS = ['Open Starnest on your phone', 'Go to Settings, then Pair a TV', 'Scan the square or type this code'];

export default function TvPairingScreen() {
    const pairing = usePairing();

    return (
        <View style={styles.screen}>
            <View style={styles.instructions}>
                <BrandLockup />
                <TvText role="heading" variant="display">
                    {'Put your family\non the big screen'}
                </TvText>
                <View style={styles.steps}>
                    {STEPS.map((step, index) => (
                        <View key={step} style={styles.step}>
                            <View style={styles.stepNumber}>
                                <TvText variant="label" color={COLORS.accentText}>
                                    {index + 1}
                                </TvText>
                            </View>
                            <TvText variant="lead">{step}</TvText>
                        </View>
                    ))}
                </View>
                <PairingCode {...pairing} />
            </View>
            {pairing.code ? (
                <View accessible role="img" aria-label="QR code for pairing" style={[styles.square, styles.qrSquare]}>
                    <QRCode
                        value={`starnest://pair-tv?code=${pairing.code}`}
                        size={scaleLength(416)}
                        color={COLORS.textOnLight}
                        backgroundColor={COLORS.lightSurface}
                    />
                </View>
            ) : (
                <View style={styles.square}>
                    <EmojiImage emoji={pairing.hasFailed ? '📡' : '⏳'} size={scaleLength(180)} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: scaleLength(180),
    },
    instructions: { gap: scaleLength(34) },
    steps: { gap: scaleLength(22) },
    step: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(20) },
    stepNumber: {
        alignItems: 'center',
        justifyContent: 'center',
        width: scaleLength(52),
        height: scaleLength(52),
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.accentTint,
    },
    square: {
        alignItems: 'center',
        justifyContent: 'center',
        width: scaleLength(520),
        height: scaleLength(520),
        borderRadius: scaleLength(48),
        backgroundColor: COLORS.glass,
    },
    qrSquare: {
        backgroundColor: COLORS.lightSurface,
        boxShadow: `0 0 ${scaleLength(140)}px ${applyOpacity(COLORS.glow, 0.45)}`,
    },
});
