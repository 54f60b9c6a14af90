import { ActivityIndicator } from 'react-native';

import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import { COLORS } from '../../../constants/theme';
import { useGoogleStatus } from '../useCalendars';
import { useConnectGoogle } from './useGoogleConnection';

export default function AddCalendarGroup({ onAddFeed }) {
    const googleStatus = useGoogleStatus().data;
    const { connectGoogle, isConnecting } = useConnectGoogle();

    return (
        <ListGroup>
            {googleStatus?.is_available && (
                <ListRow
                    icon="calendar"
                    title={googleStatus.accounts.length > 0 ? 'Add a Google account' : 'Connect Google Calendar'}
                    subtitle="Starnest only reads your events"
                    trailing={isConnecting ? <ActivityIndicator color={COLORS.accentText} /> : undefined}
                    onPress={() => connectGoogle()}
                />
            )}
            <ListRow
                icon="link"
                title="Add a calendar link"
                subtitle="iCloud, Outlook, school or club"
                onPress={onAddFeed}
            />
        </ListGroup>
    );
}
