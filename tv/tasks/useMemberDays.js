import { useMemo } from 'react';

import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { getStarsEarned } from '../../utils/pendingCompletions';
import { BLOCKS, findNextDueBlock, getBlockAt, getDueTasks, isExcused } from '../../utils/schedule';
import { useQueuedSnapshot } from '../completion-queue/useQueuedSnapshot';

/**
 * @typedef {object} TaskItem
 * @property {string} id
 * @property {object} task
 * @property {object | undefined} completion The task's active completion on the date.
 * @property {boolean} isViewOnly Whether the household forbids completing it before its block.
 *
 * @typedef {object} MemberDay
 * @property {object} member
 * @property {TaskItem[]} items The tasks that are due on the date, in block order.
 * @property {{ date: string, block: string, tasks: object[] } | null} nextDueBlock
 * @property {boolean} isRestDay
 * @property {number} starsToday
 * @property {object | undefined} goal The reward that the member saves for.
 */

const EMPTY_SCHEDULE = { dueTasks: [], nextDueBlock: null };

function buildSchedules(source, date, block) {
    const memberIds = new Set(source.routines.map((routine) => routine.member_id));
    return new Map(
        [...memberIds].map((memberId) => [
            memberId,
            {
                dueTasks: getDueTasks(source, memberId, date),
                nextDueBlock: findNextDueBlock(source, memberId, date, block),
            },
        ]),
    );
}

function buildMemberDays({ snapshot, schedules, date, block }) {
    const activeCompletions = snapshot.completions.filter(({ local_date, undone }) => local_date === date && !undone);
    const completionByTaskId = new Map(activeCompletions.map((completion) => [completion.task_id, completion]));
    const viewOnlyBlocks = snapshot.household.later_blocks_view_only ? BLOCKS.slice(BLOCKS.indexOf(block) + 1) : [];

    return snapshot.members.map((member) => {
        const { dueTasks, nextDueBlock } = schedules.get(member.id) ?? EMPTY_SCHEDULE;
        return {
            member,
            items: dueTasks.map((task) => ({
                id: task.id,
                task,
                completion: completionByTaskId.get(task.id),
                isViewOnly: viewOnlyBlocks.includes(task.block),
            })),
            nextDueBlock,
            isRestDay: isExcused(snapshot, member.id, date),
            starsToday: getStarsEarned(activeCompletions, member.id, date),
            goal: snapshot.rewards.find((reward) => reward.goal_member_ids.includes(member.id)),
        };
    });
}

/** @returns {{ date: string, block: string, memberDays: MemberDay[] }} Today, by the household's clock. */
export function useMemberDays() {
    const snapshot = useQueuedSnapshot();
    const date = useHouseholdTime((time) => time.date);
    const block = useHouseholdTime((time) => getBlockAt(time.minuteOfDay));

    // A completion changes neither of these lists, so it never recomputes the schedules.
    const { routines, excused_periods } = snapshot;
    const schedules = useMemo(
        () => buildSchedules({ routines, excused_periods }, date, block),
        [routines, excused_periods, date, block],
    );

    return useMemo(
        () => ({ date, block, memberDays: buildMemberDays({ snapshot, schedules, date, block }) }),
        [snapshot, schedules, date, block],
    );
}
