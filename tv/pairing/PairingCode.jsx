import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Icon from '../../components/Icon';
import { COLORS } from '../../constants/theme';
import { SECOND_MS } from '../../constants/time';
import { useServerClock } from '../../hooks/useServerClock';
import TvCard from '../components/TvCard';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

const CODE_LENGTH = 6;

function RenewalCountdown({ renewsAtMs }) {
    const serverClock = useServerClock();
    const [nowMs, setNowMs] = useState(serverClock.getNowMs);
    useEffect(() => {
        const timer = setInterval(() => setNowMs(serverClock.getNowMs()), SECOND_MS);
        return () => clearInterval(timer);
    }, [serverClock]);

    const seconds = Math.max(0, Math.round((renewsAtMs - nowMs) / SECOND_MS));
    return `New code in ${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The six characters of `code`, or empty tiles with the reason while there is none. */
export default function PairingCode({ code, renewsAtMs, hasFailed }) {
    const characters = code ? [...code] : Array(CODE_LENGTH).fill('');
    const color = hasFailed ? COLORS.warning : COLORS.textSecondary;
    const waitingText = hasFailed ? 'Can’t reach Starnest. Check this TV’s internet connection.' : 'Getting a code…';

    return (
        <View style={styles.code}>
            <View
                accessible
                aria-label={code && `Pairing code ${characters.join(' ')}`}
                testID="pairing-code"
                style={styles.tiles}
            >
                {characters.map((character, index) => (
                    <TvCard key={index} style={[styles.tile, index === CODE_LENGTH / 2 && styles.groupStart]}>
                        <TvText variant="display">{character}</TvText>
                    </TvCard>
                ))}
            </View>
            <View style={styles.status}>
                <Icon name={hasFailed ? 'wifi-off' : 'refresh-cw'} size={scaleLength(26)} color={color} />
                <TvText color={color}>{code ? <RenewalCountdown renewsAtMs={renewsAtMs} /> : waitingText}</TvText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    code: { gap: scaleLength(24), marginTop: scaleLength(24) },
    tiles: { flexDirection: 'row', gap: scaleLength(14) },
    tile: { alignItems: 'center', justifyContent: 'center', width: scaleLength(124), height: scaleLength(156) },
    groupStart: { marginLeft: scaleLength(22) },
    status: { flexDirection: 'row', alignItems: 'center', gap: scaleLength(12) },
});
