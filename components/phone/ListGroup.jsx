import { StyleSheet, View } from 'react-native';

import Card from './Card';

/** A card of ListRows. Each row draws a separator above itself, and the card clips the first one. */
export default function ListGroup({ style, children }) {
    return (
        <Card isPadded={false} style={style}>
            <View style={styles.rows}>{children}</View>
        </Card>
    );
}

const styles = StyleSheet.create({
    rows: { marginTop: -1 },
});
