import Button from '../../components/phone/Button';
import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import SectionLabel from '../../components/phone/SectionLabel';
import ThemedText from '../../components/phone/ThemedText';
import { useSnapshot } from '../../hooks/useSnapshot';
import ExportDataRow from './ExportDataRow';
import StoreBillingNotice from './StoreBillingNotice';
import { useParentActions } from './useParentActions';
import { isSoleOwner } from './useParents';

function HandoverList({ coParents }) {
    const { makeOwner } = useParentActions();
    return (
        <>
            <SectionLabel title="Hand over first?" />
            <ThemedText variant="detail">
                These parents lose everything too. Make one an owner, and the household stays with them.
            </ThemedText>
            <ListGroup>
                {coParents.map((parent) => (
                    <ListRow
                        key={parent.id}
                        title={parent.email}
                        accessory={
                            <Button
                                label="Make owner"
                                aria-label={`Make ${parent.email} an owner`}
                                variant="text"
                                isCompact
                                onPress={() => makeOwner(parent)}
                            />
                        }
                    />
                ))}
            </ListGroup>
        </>
    );
}

/** Explains what happens to the household of `parents` when `account` leaves it. */
export default function DepartureSummary({ account, parents }) {
    const householdName = useSnapshot()?.household.name;
    const householdLabel = householdName ? `household “${householdName}”` : 'household';
    const isHouseholdDeleted = isSoleOwner(parents, account.id);
    const coParents = parents.filter((parent) => parent.id !== account.id);

    return (
        <>
            {isHouseholdDeleted && coParents.length > 0 && <HandoverList coParents={coParents} />}
            <SectionLabel title="What happens" />
            <ListGroup>
                {isHouseholdDeleted ? (
                    <>
                        <ListRow
                            icon="home"
                            title={`Your ${householdLabel} is deleted`}
                            subtitle="With its members, routines, stars, calendars and photos"
                        />
                        <ListRow icon="tv" title="Its TVs are unpaired" subtitle="They erase what they stored" />
                    </>
                ) : (
                    <>
                        <ListRow
                            icon="home"
                            title={`You leave your ${householdLabel}`}
                            subtitle="Its routines, stars and photos stay with the other parents"
                        />
                        <ListRow icon="calendar" title="Your Google calendars are disconnected" />
                    </>
                )}
            </ListGroup>
            <StoreBillingNotice isHouseholdDeleted={isHouseholdDeleted} />
            <ListGroup>
                <ExportDataRow />
            </ListGroup>
        </>
    );
}
