import { MAX_ROUTINES_PER_MEMBER } from '../../constants/limits';

export function filterMembersById(members, memberIds) {
    return members.filter((member) => memberIds.includes(member.id));
}

/** Returns the ids of the children, or of all `members` in a household without any. */
export function getDefaultMemberIds(members) {
    const children = members.filter((member) => member.role === 'child');
    return (children.length > 0 ? children : members).map((member) => member.id);
}

/** Returns a message if one of `memberIds` has no room for another routine besides `ownRoutineId`. */
export function getRoutineLimitMessage(snapshot, memberIds, ownRoutineId) {
    const countRoutines = (member) =>
        snapshot.routines.filter((routine) => routine.member_id === member.id && routine.id !== ownRoutineId).length;
    const member = filterMembersById(snapshot.members, memberIds).find(
        (candidate) => countRoutines(candidate) >= MAX_ROUTINES_PER_MEMBER,
    );
    return member && `${member.name} already has ${MAX_ROUTINES_PER_MEMBER} routines. Delete one first.`;
}
