import Button from '../../components/phone/Button';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import QueryBoundary from '../../components/phone/QueryBoundary';
import SectionLabel from '../../components/phone/SectionLabel';
import Skeleton from '../../components/phone/Skeleton';
import StackScreen from '../../components/phone/StackScreen';
import { useToast } from '../../hooks/useOverlay';
import ParentList from '../account/ParentList';
import { useParents } from '../account/useParents';
import { useSignOut } from '../account/useSignOut';
import TvList from '../devices/TvList';
import { useTvDevices } from '../devices/useTvDevices';
import IllustratedTitle from './IllustratedTitle';
import { useCompleteReview } from './useAuthMutations';

/** Shown after an account's first emailed link, because someone else may have signed up with its address. */
export default function AccountReviewScreen() {
    const parentsQuery = useParents();
    const devicesQuery = useTvDevices();
    const completeReview = useCompleteReview();
    const signOut = useSignOut();
    const { showErrorToast } = useToast();

    return (
        <StackScreen
            navigation="none"
            action={<Button label="Sign out" variant="text" isCompact onPress={signOut.mutate} />}
            footer={
                <Button
                    label="These are all ours"
                    isDisabled={!parentsQuery.data || !devicesQuery.data}
                    isLoading={completeReview.isPending}
                    onPress={() => completeReview.mutate(undefined, { onError: showErrorToast })}
                />
            }
        >
            <IllustratedTitle
                emoji="🔒"
                title="Is this all yours?"
                message="These parents and TVs can see your household. Tap any you don’t recognise to remove it."
            />
            <SectionLabel title="Parents" />
            <QueryBoundary query={parentsQuery} skeleton={<Skeleton count={1} />}>
                {(parents) => <ParentList parents={parents} />}
            </QueryBoundary>
            <SectionLabel title="TV" />
            <QueryBoundary query={devicesQuery} skeleton={<Skeleton count={1} />}>
                {(devices) =>
                    devices.length > 0 ? (
                        <TvList devices={devices} />
                    ) : (
                        <ListGroup>
                            <ListRow icon="tv" title="No TVs are paired" />
                        </ListGroup>
                    )
                }
            </QueryBoundary>
        </StackScreen>
    );
}
