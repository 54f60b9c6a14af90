import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useToast } from '../../../hooks/useOverlay';
import { useSnapshot, useSnapshotStatus } from '../../../hooks/useSnapshot';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { playSuccessHaptic } from '../../../services/haptics';
import { generateId } from '../../../utils/generateId';
import { useCreateRoutines, useReplaceRoutine } from '../useRoutineMutations';
import { useStartDatePrompt } from '../useStartDatePrompt';
import { routineSchema, toFormValues, toRoutineBodies } from './routineForm';

const VALIDATED_FIELDS = ['title', 'member_id', 'days', 'partner_id', 'tasks'];
const CONFLICT_CODES = ['stale_edit', 'not_found'];

/** Holds the editor's form and saves it. `initialRoutine` has no `updated_at` if it is new. */
export function useRoutineEditor(initialRoutine, today) {
    const snapshot = useSnapshot();
    const { requestSync } = useSnapshotStatus();
    const { showToast } = useToast();
    const applyStartDates = useStartDatePrompt();
    const createRoutines = useCreateRoutines();
    const replaceRoutine = useReplaceRoutine();
    const [partnerRoutineId] = useState(generateId);
    const [hasConflict, setHasConflict] = useState(false);
    // The `updated_at` of the stored version that the next save replaces.
    const updatedAtRef = useRef(initialRoutine.updated_at);
    const storedRoutine = snapshot.routines.find(({ id }) => id === initialRoutine.id);

    const form = useForm({
        resolver: yupResolver(routineSchema),
        context: { snapshot, routineId: initialRoutine.id },
        defaultValues: toFormValues(initialRoutine, today),
    });
    const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

    async function saveRoutines([routine, ...partnerRoutines]) {
        // A new routine is in the snapshot if an earlier attempt was stored but its answer was lost.
        const updatedAt = updatedAtRef.current ?? storedRoutine?.updated_at;
        if (!updatedAt) {
            await createRoutines.mutateAsync([routine, ...partnerRoutines]);
            return;
        }
        const savedRoutine = await replaceRoutine.mutateAsync({ ...routine, updated_at: updatedAt });
        updatedAtRef.current = savedRoutine.updated_at;
        if (partnerRoutines.length > 0) await createRoutines.mutateAsync(partnerRoutines);
    }

    const submitForm = useFormSubmit(form, async (values) => {
        const bodies = toRoutineBodies(values, { routineId: initialRoutine.id, partnerRoutineId, today });
        const routines = await applyStartDates(bodies);
        // The conflict sheet closes only now, because the start date prompt opens in its modal.
        setHasConflict(false);
        if (!routines) return;
        try {
            await saveRoutines(routines);
        } catch (error) {
            if (!updatedAtRef.current || !CONFLICT_CODES.includes(error.code)) throw error;
            await requestSync();
            setHasConflict(true);
            return;
        }
        playSuccessHaptic();
        showToast(`“${values.title}” saved`);
        leaveScreen();
    });

    // Save is in the top bar, so the invalid field may be out of view. An invalid title takes the focus by itself.
    async function saveDraft() {
        await submitForm();
        const [titleError, ...otherErrors] = VALIDATED_FIELDS.map((name) => form.getFieldState(name).error);
        const message = otherErrors.find((error) => error?.message)?.message;
        if (message && !titleError) showToast(message, { tone: 'error' });
    }

    function keepDraft() {
        updatedAtRef.current = storedRoutine?.updated_at;
        saveDraft();
    }

    function loadStoredRoutine() {
        updatedAtRef.current = storedRoutine.updated_at;
        form.reset(toFormValues(storedRoutine, today));
        setHasConflict(false);
    }

    const conflict = hasConflict && {
        storedRoutine,
        onKeepDraft: keepDraft,
        onUseStored: loadStoredRoutine,
        onClose: () => setHasConflict(false),
    };
    return { form, storedRoutine, saveDraft, leaveScreen, conflict };
}
