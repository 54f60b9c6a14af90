import ColorPicker from '../../../components/phone/ColorPicker';
import FormField from '../../../components/phone/FormField';
import FormTextField from '../../../components/phone/FormTextField';
import MemberPicker from '../../../components/phone/MemberPicker';
import { useSnapshot } from '../../../hooks/useSnapshot';

/** The name, color and member of a calendar. */
export default function CalendarFields({ control }) {
    const members = useSnapshot()?.members ?? [];
    return (
        <>
            <FormTextField control={control} name="name" label="Name" placeholder="School" returnKeyType="done" />
            <FormField as={ColorPicker} control={control} name="color" label="Colour" />
            <FormField
                as={MemberPicker}
                control={control}
                name="member_id"
                label="For"
                members={members}
                noneLabel="Everyone"
            />
        </>
    );
}
