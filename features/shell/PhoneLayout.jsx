import { DarkTheme, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import OverlayProvider from '../../components/phone/OverlayProvider';
import SnapshotProvider from '../../components/SnapshotProvider';
import { COLORS } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import { useBrandFonts } from '../../hooks/useBrandFonts';
import PhotoUploadProvider from '../photos/PhotoUploadProvider';
import PendingLinkProvider from './PendingLinkProvider';
import RootStack from './RootStack';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.background } };

export default function PhoneLayout() {
    const areFontsReady = useBrandFonts();
    const hasHousehold = Boolean(useAccount().data?.household_id);

    useEffect(() => {
        if (areFontsReady) SplashScreen.hide();
    }, [areFontsReady]);

    if (!areFontsReady) return null;
    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <ThemeProvider value={NAVIGATION_THEME}>
                    <StatusBar style="light" />
                    <SnapshotProvider isEnabled={hasHousehold}>
                        <OverlayProvider>
                            <PhotoUploadProvider>
                                <PendingLinkProvider>
                                    <RootStack />
                                </PendingLinkProvider>
                            </PhotoUploadProvider>
                        </OverlayProvider>
                    </SnapshotProvider>
                </ThemeProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
