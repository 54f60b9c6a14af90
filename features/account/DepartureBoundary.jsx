import QueryBoundary from '../../components/phone/QueryBoundary';
import DepartureSummary from './DepartureSummary';
import { isSoleOwner, useParents } from './useParents';

/** Shows what `account` loses by leaving its household, if it has one, above `children(isHouseholdDeleted)`. */
export default function DepartureBoundary({ account, children }) {
    const parentsQuery = useParents();
    if (!account.household_id) return children(false);
    return (
        <QueryBoundary query={parentsQuery}>
            {(parents) => (
                <>
                    <DepartureSummary account={account} parents={parents} />
                    {children(isSoleOwner(parents, account.id))}
                </>
            )}
        </QueryBoundary>
    );
}
