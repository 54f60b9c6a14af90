import { router } from 'expo-router';

import EmptyState from '../../components/phone/EmptyState';
import ScreenBackground from '../../components/phone/ScreenBackground';

export default function NotFoundScreen() {
    return (
        <ScreenBackground>
            <EmptyState
                emoji="🧭"
                title="That link leads nowhere"
                message="It may be out of date, or part of it may be missing."
                actionLabel="Open Starnest"
                onAction={() => router.dismissTo('/')}
            />
        </ScreenBackground>
    );
}
