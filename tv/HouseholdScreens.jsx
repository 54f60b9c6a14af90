import { useDeferredValue, useState } from 'react';

import Celebrations from './celebrations/Celebrations';
import TvToast from './components/TvToast';
import TvDashboardScreen from './dashboard/TvDashboardScreen';
import TvMemberScreen from './member/TvMemberScreen';
import { useIsRemoteCaptured } from './remote/useRemote';
import { useMemberDays } from './tasks/useMemberDays';
import { useTaskToggle } from './tasks/useTaskToggle';

/** The dashboard, the page of one member, and the messages over both. */
export default function HouseholdScreens() {
    const today = useMemberDays();
    const { date, block, memberDays } = today;
    // The deferred value lets the completed task paint before the celebration that it starts.
    const deferredToday = useDeferredValue(today);
    const [refusal, setRefusal] = useState(null);
    const toggleTask = useTaskToggle({ date, onRefusal: setRefusal });

    const [openMemberId, setOpenMemberId] = useState(null);
    const openMemberDay = memberDays.find(({ member }) => member.id === openMemberId);
    // The slideshow always ends on the dashboard.
    const isCovered = useIsRemoteCaptured();
    if (isCovered && openMemberId) setOpenMemberId(null);

    return (
        <>
            <TvDashboardScreen
                {...today}
                isActive={!openMemberDay}
                onOpenMember={setOpenMemberId}
                onToggleTask={toggleTask}
            />
            {openMemberDay && (
                <TvMemberScreen
                    memberDay={openMemberDay}
                    date={date}
                    block={block}
                    onToggleTask={toggleTask}
                    onClose={() => setOpenMemberId(null)}
                />
            )}
            <Celebrations today={deferredToday} />
            {refusal && <TvToast key={refusal.title} {...refusal} onClose={() => setRefusal(null)} />}
        </>
    );
}
