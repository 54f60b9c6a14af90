import { useRef } from 'react';

import { useToast } from '../../hooks/useOverlay';
import { playSuccessHaptic } from '../../services/haptics';
import { copyRoutine } from './routineBodies';
import { formatNameList } from './routineLabels';
import { useCreateRoutines } from './useRoutineMutations';
import { useStartDatePrompt } from './useStartDatePrompt';

/**
 * Returns `copyToMembers(members)`, which stores a copy of `source`, a routine or a template, for each member.
 * It resolves to false if the user cancels the start date prompt, and rejects if the request fails.
 */
export function useCopyRoutine(source) {
    const { showToast } = useToast();
    const applyStartDates = useStartDatePrompt();
    const createRoutines = useCreateRoutines();
    // An unconfirmed copy keeps its id, so a retry after a lost answer creates nothing twice.
    const copyByMemberIdRef = useRef({});

    async function copyToMembers(members) {
        const copies = members.map(({ id }) => copyByMemberIdRef.current[id] ?? copyRoutine(source, id));
        for (const copy of copies) copyByMemberIdRef.current[copy.member_id] = copy;

        const routines = await applyStartDates(copies);
        if (!routines) return false;
        await createRoutines.mutateAsync(routines);
        copyByMemberIdRef.current = {};
        playSuccessHaptic();
        showToast(`“${source.title}” added for ${formatNameList(members)}`);
        return true;
    }

    return { copyToMembers, isCopying: createRoutines.isPending };
}
