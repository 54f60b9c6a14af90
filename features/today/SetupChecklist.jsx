import { router } from 'expo-router';
import { useEffect } from 'react';

import CheckMark from '../../components/phone/CheckMark';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import { COLORS } from '../../constants/theme';
import { useUpdateHousehold } from '../../hooks/useUpdateHousehold';
import { useInvitations } from '../account/useInvitations';
import { useParents } from '../account/useParents';
import { useCalendars } from '../calendar/useCalendars';
import { useTvDevices } from '../devices/useTvDevices';

function useSetupSteps({ routines, photo_count }) {
    const { data: devices = [] } = useTvDevices();
    const { data: calendars = [] } = useCalendars();
    const { data: parents = [] } = useParents();
    const { data: invitations = [] } = useInvitations();
    return [
        { title: 'Add routines', icon: 'check-square', href: '/new-routine', isDone: routines.length > 0 },
        { title: 'Pair the TV', icon: 'tv', href: '/pair-tv', isDone: devices.length > 0 },
        {
            title: 'Connect a calendar',
            icon: 'calendar',
            href: '/calendars',
            isDone: calendars.some((calendar) => calendar.enabled),
        },
        { title: 'Add photos', icon: 'image', href: '/photos', isDone: photo_count > 0 },
        {
            title: 'Invite a co-parent',
            icon: 'user-plus',
            href: '/parents',
            isDone: parents.length > 1 || invitations.length > 0,
        },
    ];
}

export default function SetupChecklist({ snapshot }) {
    const steps = useSetupSteps(snapshot);
    const { mutate: updateHousehold } = useUpdateHousehold();
    const doneCount = steps.filter((step) => step.isDone).length;
    const isComplete = doneCount === steps.length;

    // Stored as dismissed, a finished checklist does not return when a TV or a calendar is removed later.
    useEffect(() => {
        if (isComplete) updateHousehold({ setup_checklist_dismissed: true });
    }, [isComplete, updateHousehold]);

    if (isComplete) return null;
    return (
        <>
            <SectionLabel
                title={`Get set up · ${doneCount} of ${steps.length}`}
                actionLabel="Dismiss"
                onAction={() => updateHousehold({ setup_checklist_dismissed: true })}
            />
            <ListGroup>
                {steps.map(({ title, icon, href, isDone }) => (
                    <ListRow
                        key={href}
                        {...{ title, icon }}
                        aria-label={isDone ? `${title}, done` : title}
                        trailing={isDone ? <CheckMark isChecked color={COLORS.success} size={22} /> : undefined}
                        onPress={() => router.navigate(href)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
