import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import DraftSheet from '../../components/phone/DraftSheet';
import { COLORS, FONTS, RADII, SPACING } from '../../constants/theme';

const PATTERN_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's date or time input, because the native picker renders nothing on the web. */
export default function BrowserDatePicker({ mode, minimumDate, maximumDate, ...sheetProps }) {
    const pattern = PATTERN_BY_MODE[mode];
    return (
        <DraftSheet {...sheetProps}>
            {(draft, setDraft) => (
                <input
                    type={mode}
                    aria-label={`Choose ${mode}`}
                    defaultValue={format(draft, pattern)}
                    min={minimumDate && format(minimumDate, pattern)}
                    max={maximumDate && format(maximumDate, pattern)}
                    onChange={({ target }) => {
                        const date = parse(target.value, pattern, draft);
                        if (target.validity.valid && isValid(date)) setDraft(date);
                    }}
                    style={INPUT_STYLE}
                />
            )}
        </DraftSheet>
    );
}

const INPUT_STYLE = {
    padding: SPACING.lg,
    border: `1px solid ${COLORS.border}`,
    borderRadius: RADII.input,
    background: COLORS.glass,
    color: COLORS.text,
    colorScheme: 'dark',
    font: `20px ${FONTS.medium}`,
};
