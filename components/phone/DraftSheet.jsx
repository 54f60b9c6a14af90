import { useState } from 'react';

import Button from './Button';
import Sheet from './Sheet';

/** A sheet that edits a copy of `value` through `children(draft, setDraft)` and confirms it with Done. */
export default function DraftSheet({ title, value, onConfirm, onCancel, children, ...sheetProps }) {
    const [draft, setDraft] = useState(value);
    const doneButton = <Button label="Done" onPress={() => onConfirm(draft)} />;
    return (
        <Sheet title={title} onClose={onCancel} footer={doneButton} {...sheetProps}>
            {children(draft, setDraft)}
        </Sheet>
    );
}
