import { ActivityIndicator } from 'react-native';

import ListRow from '../../components/phone/ListRow';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../hooks/useOverlay';
import { useExportData } from './useAccountData';

const FAILURE_MESSAGE = 'The download didn’t finish. Check your connection and free space, then try again later.';

export default function ExportDataRow() {
    const { mutate: exportData, isPending } = useExportData();
    const { showToast } = useToast();

    function handlePress() {
        if (!isPending) exportData(undefined, { onError: () => showToast(FAILURE_MESSAGE, { tone: 'error' }) });
    }

    return (
        <ListRow
            icon="download"
            title="Download my data"
            subtitle={isPending ? 'Downloading… Photos can take a few minutes.' : undefined}
            trailing={isPending ? <ActivityIndicator color={COLORS.accentText} /> : undefined}
            aria-busy={isPending}
            onPress={handlePress}
        />
    );
}
