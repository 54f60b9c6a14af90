import Button from '../../components/phone/Button';
import Sheet from '../../components/phone/Sheet';
import ThemedText from '../../components/phone/ThemedText';
import { COLORS } from '../../constants/theme';

/** Calls `onAnswer` with 'tomorrow', 'today', or null when it is closed. */
export default function StartDateSheet({ tasks, onAnswer }) {
    const subject = tasks.length === 1 ? `“${tasks[0].title}”` : 'the new tasks';
    const buttons = (
        <>
            <Button label="From tomorrow" onPress={() => onAnswer('tomorrow')} />
            <Button label="Today too" variant="secondary" onPress={() => onAnswer('today')} />
        </>
    );
    return (
        <Sheet title="When should this start?" onClose={() => onAnswer(null)} footer={buttons}>
            <ThemedText color={COLORS.textSecondary}>
                The {tasks[0].block} is already over. If you add {subject} to today, the streak ends at midnight unless
                everything gets ticked.
            </ThemedText>
        </Sheet>
    );
}
