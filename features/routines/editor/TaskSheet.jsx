import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';

import Button from '../../../components/phone/Button';
import FormField from '../../../components/phone/FormField';
import FormSheet from '../../../components/phone/FormSheet';
import PictureTitleFields from '../../../components/phone/PictureTitleFields';
import SegmentedControl from '../../../components/phone/SegmentedControl';
import { DEFAULT_TASK_EMOJI } from '../../../constants/emoji';
import { MAX_TASK_STARS } from '../../../constants/limits';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useToast } from '../../../hooks/useOverlay';
import { generateId } from '../../../utils/generateId';
import { taskSchema } from './routineForm';

const STAR_OPTIONS = Array.from({ length: MAX_TASK_STARS + 1 }, (_, stars) => ({ value: stars, label: `${stars}` }));

function createBlankTask() {
    return { id: generateId(), title: '', icon: DEFAULT_TASK_EMOJI, stars: 1, starts_on: null };
}

/** Edits `task`, or a new task if it is undefined. */
export default function TaskSheet({ task, canAddAnother, onSave, onRemove, onClose }) {
    const { showToast } = useToast();
    const form = useForm({ resolver: yupResolver(taskSchema), defaultValues: task ?? createBlankTask() });
    const { control } = form;
    const taskId = useWatch({ control, name: 'id' });

    const handleSubmit = useFormSubmit(form, (values) => {
        onSave(values);
        onClose();
    });

    const handleAddAnother = useFormSubmit(form, (values) => {
        onSave(values);
        form.reset(createBlankTask());
        showToast(`“${values.title}” added`);
    });

    function handleRemove() {
        onRemove(task);
        onClose();
    }

    return (
        <FormSheet
            title={task ? 'Edit task' : 'New task'}
            submitLabel={task ? 'Done' : 'Add'}
            {...{ control, onClose }}
            onSubmit={handleSubmit}
        >
            <PictureTitleFields
                key={taskId}
                control={control}
                defaultIcon={DEFAULT_TASK_EMOJI}
                label="Task"
                placeholder="Brush teeth"
                autoFocus={!task}
                returnKeyType="done"
                onSubmitEditing={handleSubmit}
            />
            <FormField as={SegmentedControl} control={control} name="stars" label="Stars" options={STAR_OPTIONS} />
            {task && (
                <Button label="Remove task" variant="destructive" icon="trash-2" isCompact onPress={handleRemove} />
            )}
            {!task && canAddAnother && (
                <Button label="Add and write another" variant="text" isCompact onPress={handleAddAnother} />
            )}
        </FormSheet>
    );
}
