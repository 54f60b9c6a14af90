import { router } from 'expo-router';

import EmptyState from '../../components/phone/EmptyState';

export default function NoMembersState() {
    return (
        <EmptyState
            emoji="👋"
            title="Who’s in your family?"
            message="Add a child to give them routines, stars and a column on the TV."
            actionLabel="Add a child"
            onAction={() => router.push('/members/edit')}
        />
    );
}
