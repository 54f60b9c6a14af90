import ListGroup from '../../../components/phone/ListGroup';
import ListRow from '../../../components/phone/ListRow';
import SectionLabel from '../../../components/phone/SectionLabel';
import { useConfirm, useToast } from '../../../hooks/useOverlay';
import { useCalendarMutation } from '../useCalendars';
import CalendarLinkRow from './CalendarLinkRow';
import ReconnectBanner from './ReconnectBanner';

/** The picker of one Google account. */
export default function GoogleAccountSection({ account, links, onEdit }) {
    const confirm = useConfirm();
    const { showErrorToast } = useToast();
    const disconnect = useCalendarMutation(
        (api) => api.DELETE('/calendars/google/accounts/{id}', { params: { path: { id: account.id } } }),
        { onError: showErrorToast },
    );

    async function handleDisconnect() {
        const isConfirmed = await confirm({
            title: 'Disconnect this Google account?',
            message: `The events of ${account.email} leave Starnest and the TV. Nothing changes in Google Calendar.`,
            confirmLabel: 'Disconnect account',
            isDestructive: true,
        });
        if (isConfirmed) disconnect.mutate();
    }

    return (
        <>
            <SectionLabel title="Google" actionLabel="Disconnect" onAction={handleDisconnect} />
            <ReconnectBanner links={links} />
            <ListGroup>
                <ListRow icon="user" title={account.email} subtitle="Tick the calendars to show" />
                {links.map((link) => (
                    <CalendarLinkRow key={link.id} link={link} onEdit={onEdit} />
                ))}
            </ListGroup>
        </>
    );
}
