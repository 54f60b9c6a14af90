import { useEffect, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import Icon from '../../components/Icon';
import { COLORS, FONTS } from '../../constants/theme';
import testLogin from '../testLogin.json';
import { DEV_ACTION_GROUPS } from './devActions';

function PanelButton({ label, onPress }) {
    return (
        <Pressable role="button" onPress={onPress} style={styles.button}>
            <Text style={styles.text}>{label}</Text>
        </Pressable>
    );
}

/** A tab on the screen's edge that opens the controls of the dev server's fakes. */
export default function DevPanel({ services }) {
    const [isAvailable, setIsAvailable] = useState(false);
    const [isOpen, setIsOpen] = useState(false);
    const [output, setOutput] = useState(`Test login: ${testLogin.email} / ${testLogin.password}`);

    useEffect(() => {
        // The browser tests hide the tab, so that screenshots show the product alone.
        services.cacheStorage.getItem('starnest.dev.isPanelHidden').then((isHidden) => setIsAvailable(!isHidden));
    }, [services]);

    function handleRun(action) {
        action.run(services).then(setOutput, (error) => setOutput(error.message));
    }

    if (!isAvailable) return null;
    return (
        <>
            <Pressable role="button" aria-label="Open dev panel" onPress={() => setIsOpen(true)} style={styles.tab}>
                <Icon name="tool" size={12} color={COLORS.textSecondary} />
            </Pressable>
            <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
                <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
                    {DEV_ACTION_GROUPS.map(({ title, actions }) => (
                        <View key={title} style={styles.group}>
                            <Text style={styles.title}>{title}</Text>
                            {actions.map((action) => (
                                <PanelButton
                                    key={action.label}
                                    label={action.label}
                                    onPress={() => handleRun(action)}
                                />
                            ))}
                        </View>
                    ))}
                    <Text selectable style={styles.text}>
                        {output}
                    </Text>
                    <PanelButton label="Close dev panel" onPress={() => setIsOpen(false)} />
                </ScrollView>
            </Modal>
        </>
    );
}

const styles = StyleSheet.create({
    tab: {
        position: 'absolute',
        top: '45%',
        right: 0,
        width: 18,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
        borderTopLeftRadius: 10,
        borderBottomLeftRadius: 10,
        backgroundColor: COLORS.surfaceRaised,
    },
    panel: { backgroundColor: COLORS.background },
    content: { gap: 20, padding: 20, paddingVertical: 64 },
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    title: { width: '100%', color: COLORS.textSecondary, fontFamily: FONTS.semibold, fontSize: 13 },
    button: {
        minHeight: 44,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 16,
        borderRadius: 22,
        backgroundColor: COLORS.glassStrong,
    },
    text: { color: COLORS.text, fontFamily: FONTS.medium, fontSize: 15 },
});
