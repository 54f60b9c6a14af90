import { StyleSheet } from 'react-native';

import EmptyState from '../../components/phone/EmptyState';
import { SPACING } from '../../constants/theme';

/** An `emoji`, a `title` and a `message` above a screen's content. */
export default function IllustratedTitle(props) {
    return <EmptyState style={styles.title} {...props} />;
}

const styles = StyleSheet.create({
    title: { flex: 0, flexGrow: 0, flexBasis: 'auto', paddingTop: 0, paddingBottom: SPACING.sm, paddingHorizontal: 0 },
});
