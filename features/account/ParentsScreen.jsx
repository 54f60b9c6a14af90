import QueryBoundary from '../../components/phone/QueryBoundary';
import SectionLabel from '../../components/phone/SectionLabel';
import StackScreen from '../../components/phone/StackScreen';
import { MAX_PARENTS } from '../../constants/limits';
import IllustratedTitle from '../auth/IllustratedTitle';
import InvitationList from './InvitationList';
import InviteButtons from './InviteButtons';
import ParentList from './ParentList';
import { useInvitations } from './useInvitations';
import { useParents } from './useParents';

export default function ParentsScreen() {
    const parentsQuery = useParents();
    const invitationsQuery = useInvitations();
    const parentCount = (parentsQuery.data?.length ?? 0) + (invitationsQuery.data?.length ?? 0);

    return (
        <StackScreen
            title="Parents"
            footer={parentsQuery.data && <InviteButtons isAtLimit={parentCount >= MAX_PARENTS} />}
            onRefresh={() => Promise.all([parentsQuery.refetch(), invitationsQuery.refetch()])}
        >
            <QueryBoundary query={parentsQuery}>
                {(parents) => (
                    <>
                        {parents.length === 1 && (
                            <IllustratedTitle
                                emoji="👋"
                                title="Share the load"
                                message="A co-parent manages routines, calendars and photos from their own phone, on the same subscription."
                            />
                        )}
                        <SectionLabel title="In this household" />
                        <ParentList parents={parents} />
                        <QueryBoundary query={invitationsQuery} skeleton={null}>
                            {(invitations) => <InvitationList invitations={invitations} />}
                        </QueryBoundary>
                    </>
                )}
            </QueryBoundary>
        </StackScreen>
    );
}
