import Icon from '../../../components/Icon';
import CheckMark from '../../../components/phone/CheckMark';
import IconButton from '../../../components/phone/IconButton';
import ListRow from '../../../components/phone/ListRow';
import { COLORS } from '../../../constants/theme';
import { useHouseholdTime } from '../../../hooks/useHouseholdTime';
import { useToast } from '../../../hooks/useOverlay';
import { useSnapshot } from '../../../hooks/useSnapshot';
import { playSelectionHaptic } from '../../../services/haptics';
import { joinLabels } from '../../../utils/agenda';
import { formatLinkStatus } from '../linkStatus';
import { useUpdateCalendar } from '../useCalendars';

/** A checkbox that shows or hides the calendar, with its sync status. */
export default function CalendarLinkRow({ link, onEdit }) {
    const { nowMs } = useHouseholdTime();
    const { showErrorToast } = useToast();
    const member = useSnapshot()?.members.find(({ id }) => id === link.member_id);
    const update = useUpdateCalendar(link.id, { onError: showErrorToast, scope: { id: link.id } });
    const enabled = update.isPending ? update.variables.enabled : link.enabled;

    function handleToggle() {
        playSelectionHaptic();
        update.mutate({ enabled: !enabled });
    }

    return (
        <ListRow
            role="checkbox"
            aria-checked={enabled}
            title={link.name}
            subtitle={joinLabels(member?.name, formatLinkStatus({ ...link, enabled }, nowMs))}
            leading={<CheckMark isChecked={enabled} color={link.color} size={32} />}
            trailing={link.status === 'ok' ? null : <Icon name="alert-triangle" size={18} color={COLORS.warning} />}
            accessory={
                <IconButton
                    icon="edit-2"
                    variant="plain"
                    color={COLORS.textSecondary}
                    label={`Edit ${link.name}`}
                    onPress={() => onEdit(link)}
                />
            }
            onPress={handleToggle}
        />
    );
}
