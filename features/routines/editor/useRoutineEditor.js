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

const CONFLICT_CODES = ['stale_edit', 'not_found'];

/** Holds the editor's form and saves it. `initialRoutine` has no `updated_at` if it is new. */
export function useRoutineEditor(initialRoutine, today) {
    const snapshot = useSnapshot();
    const { requestSync } = useSnapshotStatus();
    const { showToast } = useToast();
    const { applyStartDates, prompt } = useStartDatePrompt();
    const createRoutines = useCreateRoutines();
    const replaceRoutine = useReplaceRoutine();
    const [partnerRoutineId] = useState(generateId);
    const [hasConflict, setHasConflict] = useState(false);
    // The stored version that the next save replaces.
    const baseRef = useRef({ id: initialRoutine.id, updatedAt: initialRoutine.updated_at });
    const findRoutine = (routineId) => snapshot.routines.find(({ id }) => id === routineId);
    const storedRoutine = findRoutine(initialRoutine.id);

    const form = useForm({
        resolver: yupResolver(routineSchema),
        context: { snapshot, routineId: initialRoutine.id },
        defaultValues: toFormValues(initialRoutine, today),
    });
    const leaveScreen = useUnsavedChangesGuard(form.formState.isDirty);

    async function saveRoutines([routine, ...partnerRoutines]) {
        // A new routine is in the snapshot if an earlier attempt was stored but its answer was lost.
        const updatedAt = baseRef.current.updatedAt ?? findRoutine(routine.id)?.updated_at;
        if (!updatedAt) {
            await createRoutines.mutateAsync([routine, ...partnerRoutines]);
            return;
        }
        const savedRoutine = await replaceRoutine.mutateAsync({ ...routine, updated_at: updatedAt });
        baseRef.current = { id: routine.id, updatedAt: savedRoutine.updated_at };
        if (partnerRoutines.length > 0) await createRoutines.mutateAsync(partnerRoutines);
    }

    const submitForm = useFormSubmit(form, async (values) => {
        const bodies = toRoutineBodies(values, { routineId: baseRef.current.id, partnerRoutineId, today });
        const routines = await applyStartDates(bodies);
        if (!routines) return;
        try {
            await saveRoutines(routines);
        } catch (error) {
            if (!baseRef.current.updatedAt || !CONFLICT_CODES.includes(error.code)) throw error;
            await requestSync();
            setHasConflict(true);
            return;
        }
        playSuccessHaptic();
        showToast(`${values.title} saved.`);
        leaveScreen();
    });

    function keepDraft() {
        // The ids of a deleted routine and of deleted tasks stay reserved by their history.
        const storedTaskIds = storedRoutine?.tasks.map((task) => task.id) ?? [];
        const tasks = form
            .getValues('tasks')
            .map((task) => (storedTaskIds.includes(task.id) ? task : { ...task, id: generateId() }));
        form.setValue('tasks', tasks, { shouldDirty: true });
        baseRef.current = { id: storedRoutine?.id ?? generateId(), updatedAt: storedRoutine?.updated_at };
        setHasConflict(false);
        submitForm();
    }

    function loadStoredRoutine() {
        baseRef.current = { id: storedRoutine.id, updatedAt: storedRoutine.updated_at };
        form.reset(toFormValues(storedRoutine, today));
        setHasConflict(false);
    }

    const conflict = hasConflict && {
        storedRoutine,
        onKeepDraft: keepDraft,
        onUseStored: loadStoredRoutine,
        onClose: () => setHasConflict(false),
    };
    return { form, storedRoutine, submitForm, leaveScreen, startDatePrompt: prompt, conflict };
}
