import { Fragment, memo, useState } from 'react';

import { getColorPalette } from '../../utils/color';
import TvToast from '../components/TvToast';
import { useIsRemoteCaptured } from '../remote/useRemote';
import Confetti from './Confetti';
import { findCelebrations } from './findCelebrations';
import { useBestStreakCelebration } from './useBestStreakCelebration';

/**
 * Shows one celebration at a time for the changes of `today`, a result of useMemberDays(). While the slideshow covers
 * the screen, a best streak waits and the other celebrations are dropped.
 */
function Celebrations({ today }) {
    const isCovered = useIsRemoteCaptured();
    const [previousToday, setPreviousToday] = useState(today);
    const [queue, setQueue] = useState([]);
    const [streakCelebration, markStreakShown] = useBestStreakCelebration(today.memberDays.map((day) => day.member));

    if (today !== previousToday) {
        setPreviousToday(today);
        const additions = findCelebrations(previousToday, today).filter(
            ({ id }) => !queue.some((item) => item.id === id),
        );
        if (additions.length > 0 && !isCovered) setQueue([...queue, ...additions]);
    }

    const celebration = streakCelebration ?? queue[0];
    if (isCovered || !celebration) return null;
    const { id, member, ...message } = celebration;
    return (
        <Fragment key={id}>
            <Confetti />
            <TvToast
                {...message}
                color={getColorPalette(member.color).accent}
                onClose={streakCelebration ? markStreakShown : () => setQueue(queue.slice(1))}
            />
        </Fragment>
    );
}

export default memo(Celebrations);
