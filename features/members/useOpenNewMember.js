import { router } from 'expo-router';

import { MAX_MEMBERS } from '../../constants/limits';
import { useToast } from '../../hooks/useOverlay';
import { useSnapshot } from '../../hooks/useSnapshot';

/** Returns a function that opens the editor for a new member with `role`, or explains the member limit. */
export function useOpenNewMember() {
    const memberCount = useSnapshot()?.members.length ?? 0;
    const { showToast } = useToast();
    return function openNewMember(role = 'child') {
        if (memberCount < MAX_MEMBERS) router.push({ pathname: '/members/edit', params: { role } });
        else showToast(`A household has room for ${MAX_MEMBERS} members. Remove one first.`, { tone: 'warning' });
    };
}
