import { replaceEqualDeep, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { formatCount } from '../../utils/formatCount';

const QUERY_KEY = ['celebratedBestStreaks'];

/**
 * Returns a celebration of the first of `members` whose best streak has risen, and a function that marks it shown.
 * Streaks rise at midnight, when the TV may be off, so the last celebrated values live in the persisted cache.
 */
export function useBestStreakCelebration(members) {
    const queryClient = useQueryClient();
    const { data: storedStreaks } = useQuery({
        queryKey: QUERY_KEY,
        queryFn: skipToken,
        meta: { isVersionIndependent: true },
    });

    const celebratedStreaks = replaceEqualDeep(
        storedStreaks,
        Object.fromEntries(
            members.map(({ id, best_streak }) => [id, Math.min(storedStreaks?.[id] ?? best_streak, best_streak)]),
        ),
    );
    useEffect(() => {
        if (celebratedStreaks !== storedStreaks) queryClient.setQueryData(QUERY_KEY, celebratedStreaks);
    }, [celebratedStreaks, storedStreaks, queryClient]);

    const member = members.find(({ id, best_streak }) => best_streak > celebratedStreaks[id]);
    const celebration = member && {
        id: `${member.id}:streak`,
        member,
        emoji: '🏆',
        title: `New best streak, ${member.name}!`,
        detail: `${formatCount(member.best_streak, 'day')} in a row`,
    };
    const markShown = () =>
        queryClient.setQueryData(QUERY_KEY, { ...celebratedStreaks, [member.id]: member.best_streak });
    return [celebration, markShown];
}
