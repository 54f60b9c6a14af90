import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import EmptyState from '../../components/phone/EmptyState';
import PhotoImage from '../../components/PhotoImage';
import { COLORS, MOTION } from '../../constants/theme';

export default function PhotoPage({ photoId, label, style }) {
    const [status, setStatus] = useState('loading');

    return (
        <View style={[styles.page, style]}>
            {status === 'loading' && <ActivityIndicator aria-label="Loading" color={COLORS.accentText} />}
            {status === 'failed' ? (
                <EmptyState
                    emoji="📡"
                    title="This photo didn’t load"
                    message="Check your connection and try again."
                    actionLabel="Try again"
                    onAction={() => setStatus('loading')}
                />
            ) : (
                <PhotoImage
                    photoId={photoId}
                    accessible
                    accessibilityLabel={label}
                    contentFit="contain"
                    transition={MOTION.fadeMs}
                    onLoad={() => setStatus('loaded')}
                    onError={() => setStatus('failed')}
                    style={StyleSheet.absoluteFill}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    page: { justifyContent: 'center' },
});
