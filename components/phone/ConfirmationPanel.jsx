import { COLORS } from '../../constants/theme';
import Button from './Button';
import SheetPanel from './SheetPanel';
import ThemedText from './ThemedText';

export default function ConfirmationPanel({
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    onAnswer,
}) {
    const buttons = (
        <>
            <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => onAnswer(true)}
            />
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
        </>
    );
    return (
        <SheetPanel title={title} onClose={() => onAnswer(null)} footer={buttons}>
            <ThemedText color={COLORS.textSecondary}>{message}</ThemedText>
        </SheetPanel>
    );
}
