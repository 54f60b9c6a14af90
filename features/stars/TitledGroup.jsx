import { StyleSheet, View } from 'react-native';

import ListGroup from '../../components/phone/ListGroup';
import SectionLabel from '../../components/phone/SectionLabel';
import { SPACING } from '../../constants/theme';

/** A ListGroup under its label, as one item of a virtualized list. */
export default function TitledGroup({ title, children }) {
    return (
        <View style={styles.group}>
            <SectionLabel title={title} />
            <ListGroup>{children}</ListGroup>
        </View>
    );
}

const styles = StyleSheet.create({
    group: { gap: SPACING.md, marginBottom: SPACING.md },
});
