import FormTextField from '../../components/phone/FormTextField';

/** The `amount` and `note` fields of a ledger entry. */
export default function StarEntryFields({ form, amountHint, notePlaceholder, onSubmit }) {
    return (
        <>
            <FormTextField
                control={form.control}
                name="amount"
                label="Stars"
                icon="star"
                hint={amountHint}
                inputMode="numeric"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => form.setFocus('note')}
            />
            <FormTextField
                control={form.control}
                name="note"
                label="Note (optional)"
                placeholder={notePlaceholder}
                returnKeyType="done"
                onSubmitEditing={onSubmit}
            />
        </>
    );
}
