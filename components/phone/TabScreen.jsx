import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/theme';
import { useSnapshotStatus } from '../../hooks/useSnapshot';
import ConnectionNotice from './ConnectionNotice';
import ScreenBackground from './ScreenBackground';
import ScreenContent from './ScreenContent';
import ScreenTitle from './ScreenTitle';

/** A tab's screen: a large title and content that scrolls clear of the tab bar. Pulling syncs, or calls `onRefresh`. */
export default function TabScreen({ title, eyebrow = '', action, onRefresh, renderList, children }) {
    const { requestSync } = useSnapshotStatus();
    const bottomPadding = useSafeAreaInsets().bottom + SIZES.tabBar + 2 * SPACING.xl;
    return (
        <ScreenBackground>
            <ConnectionNotice />
            <ScreenContent onRefresh={onRefresh ?? requestSync} renderList={renderList} bottomPadding={bottomPadding}>
                <ScreenTitle title={title} eyebrow={eyebrow} action={action} style={styles.title} />
                {children}
            </ScreenContent>
        </ScreenBackground>
    );
}

const styles = StyleSheet.create({
    title: { marginTop: SPACING.xl },
});
