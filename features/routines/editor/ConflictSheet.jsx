import EmojiImage from '../../../components/EmojiImage';
import Button from '../../../components/phone/Button';
import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import SectionLabel from '../../../components/phone/SectionLabel';
import Sheet from '../../../components/phone/Sheet';
import ThemedText from '../../../components/phone/ThemedText';
import { COLORS } from '../../../constants/theme';
import { formatCount } from '../../../utils/formatCount';
import { formatRoutineSummary } from '../routineLabels';
import { formatWeekdays } from '../weekdays';

/** Explains a refused save. `storedRoutine` is the other parent's version, or undefined if they deleted it. */
export default function ConflictSheet({ storedRoutine, onKeepDraft, onUseStored, onClose }) {
    if (!storedRoutine) {
        return (
            <Sheet
                title="This routine was deleted"
                onClose={onClose}
                footer={<Button label="Save as a new routine" onPress={onKeepDraft} />}
            >
                <ThemedText color={COLORS.textSecondary}>
                    Another parent deleted it while you were editing. Everything you entered is still here.
                </ThemedText>
            </Sheet>
        );
    }

    const buttons = (
        <>
            <Button label="Save my version" onPress={onKeepDraft} />
            <Button label="Use their version" variant="secondary" onPress={onUseStored} />
        </>
    );
    return (
        <Sheet title="This routine has changed" onClose={onClose} footer={buttons}>
            <ThemedText color={COLORS.textSecondary}>
                Another parent saved it while you were editing. Everything you entered is still here.
            </ThemedText>
            <SectionLabel title="Their version" />
            <ListGroup>
                <ListRow
                    title={storedRoutine.title}
                    subtitle={`${formatWeekdays(storedRoutine.days)} · ${formatRoutineSummary(storedRoutine)}`}
                />
                {storedRoutine.tasks.map((task) => (
                    <ListRow
                        key={task.id}
                        leading={<EmojiImage emoji={task.icon} size={26} />}
                        title={task.title}
                        value={formatCount(task.stars, 'star')}
                    />
                ))}
            </ListGroup>
        </Sheet>
    );
}
