import { BLOCKS } from '../../utils/schedule';
import { BLOCK_DISPLAY, countDoneItems, filterItemsByBlock } from '../tasks/taskItems';

// The done count must rise, because deleting the last open task finishes a block too.
function hasFinishedBlock(previousDay, day, block) {
    const items = filterItemsByBlock(day.items, block);
    const doneCount = countDoneItems(items);
    return doneCount === items.length && doneCount > countDoneItems(filterItemsByBlock(previousDay.items, block));
}

function hasReachedGoal(previousDay, { member, goal }) {
    return Boolean(goal) && previousDay.member.star_balance < goal.cost && member.star_balance >= goal.cost;
}

function findMemberCelebrations(previousDay, day) {
    const { member, goal } = day;
    const celebrations = BLOCKS.filter((block) => hasFinishedBlock(previousDay, day, block)).map((block) => ({
        id: `${member.id}:${block}`,
        member,
        emoji: '🎉',
        title: `Well done, ${member.name}!`,
        detail: `${BLOCK_DISPLAY[block].label} routine finished`,
    }));
    if (hasReachedGoal(previousDay, day)) {
        const title = `Goal reached, ${member.name}!`;
        celebrations.push({ id: `${member.id}:goal`, member, emoji: goal.icon, title, detail: goal.title });
    }
    return celebrations;
}

/** Returns the blocks finished and the goals reached between two results of useMemberDays(). */
export function findCelebrations(previous, current) {
    if (previous.date !== current.date) return [];
    return current.memberDays.flatMap((day) => {
        const previousDay = previous.memberDays.find(({ member }) => member.id === day.member.id);
        return previousDay ? findMemberCelebrations(previousDay, day) : [];
    });
}
