import { router } from 'expo-router';

import MemberAvatar from '../../components/MemberAvatar';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SortableList from '../../components/phone/SortableList';
import { ROLE_OPTIONS } from './memberForm';
import { useReorderMembers } from './useMemberMutations';

export default function MemberList({ members }) {
    const reorderMembers = useReorderMembers();

    const renderMember = ({ item: member, handle }) => (
        <ListRow
            title={member.name}
            subtitle={ROLE_OPTIONS.find((option) => option.value === member.role).label}
            leading={<MemberAvatar member={member} size={48} />}
            accessory={members.length > 1 && handle}
            onPress={() => router.push({ pathname: '/members/edit', params: { id: member.id } })}
        />
    );

    return (
        <ListGroup>
            <SortableList
                items={members}
                getLabel={(member) => member.name}
                renderItem={renderMember}
                onReorder={(orderedMembers) => reorderMembers.mutate(orderedMembers.map((member) => member.id))}
            />
        </ListGroup>
    );
}
