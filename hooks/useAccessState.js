import { hasAccess } from '../utils/hasAccess';
import { useAccount } from './useAccount';
import { useSession } from './useSession';
import { useSnapshot } from './useSnapshot';

/**
 * Returns the state that decides which phone routes exist. A household counts as subscribed until its snapshot
 * says otherwise, so that each screen shows its own loading and error states.
 *
 * @returns {'signedOut' | 'loading' | 'needsReview' | 'noHousehold' | 'unsubscribed' | 'subscribed'}
 */
export function useAccessState() {
    const { token } = useSession();
    const { data: account } = useAccount();
    const subscriptionState = useSnapshot()?.subscription.state;

    if (!token) return 'signedOut';
    if (!account) return 'loading';
    if (account.needs_review) return 'needsReview';
    if (!account.household_id) return 'noHousehold';
    return hasAccess(subscriptionState) ? 'subscribed' : 'unsubscribed';
}
