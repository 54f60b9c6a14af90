import { router } from 'expo-router';

import ListRow from '../../components/phone/ListRow';
import { useParents } from './useParents';

export default function CoParentRows() {
    const parentCount = useParents().data?.length ?? 1;
    const rowProps =
        parentCount > 1 ? { title: 'Parents', value: String(parentCount) } : { title: 'Invite a co-parent' };
    return (
        <>
            <ListRow icon="user-plus" {...rowProps} onPress={() => router.push('/parents')} />
            <ListRow icon="link" title="Join with an invitation" onPress={() => router.push('/join')} />
        </>
    );
}
