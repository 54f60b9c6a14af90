import ChipGroup from './ChipGroup';

/** Picks a member id, or an array of ids with `isMultiple`. `noneLabel` adds a first option whose value is null. */
export default function MemberPicker({ members, noneLabel, ...groupProps }) {
    const options = members.map(({ id, name, avatar, color }) => ({ value: id, label: name, emoji: avatar, color }));
    const noneOptions = noneLabel ? [{ value: null, label: noneLabel, emoji: '🏠' }] : [];
    return <ChipGroup options={[...noneOptions, ...options]} {...groupProps} />;
}
