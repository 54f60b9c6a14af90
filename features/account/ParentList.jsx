import { useState } from 'react';

import ListGroup from '../../components/phone/ListGroup';
import ListRow from '../../components/phone/ListRow';
import OptionSheet from '../../components/phone/OptionSheet';
import { useAccount } from '../../hooks/useAccount';
import { useParentActions } from './useParentActions';
import { isSoleOwner } from './useParents';

const MAKE_OWNER = { value: 'makeOwner', label: 'Make owner', icon: 'key' };
const REMOVE_PARENT = { value: 'removeParent', label: 'Remove from household', icon: 'user-x', isDestructive: true };
const LEAVE_HOUSEHOLD = { value: 'leaveHousehold', label: 'Leave household', icon: 'log-out', isDestructive: true };

function getMenuOptions(parent, parents, account) {
    if (parent.id === account?.id) return isSoleOwner(parents, account.id) ? [] : [LEAVE_HOUSEHOLD];
    if (!account?.is_owner) return [];
    return parent.is_owner ? [REMOVE_PARENT] : [MAKE_OWNER, REMOVE_PARENT];
}

/** Lists `parents`. A row opens a menu when the signed-in parent can do something with it. */
export default function ParentList({ parents }) {
    const { data: account } = useAccount();
    const actions = useParentActions();
    const [selectedParent, setSelectedParent] = useState(null);

    return (
        <>
            <ListGroup>
                {parents.map((parent) => {
                    const role = parent.is_owner ? 'Owner' : 'Co-parent';
                    const hasMenu = getMenuOptions(parent, parents, account).length > 0;
                    return (
                        <ListRow
                            key={parent.id}
                            icon={parent.is_owner ? 'key' : 'user'}
                            title={parent.email}
                            subtitle={parent.id === account?.id ? `${role} · You` : role}
                            onPress={hasMenu ? () => setSelectedParent(parent) : undefined}
                        />
                    );
                })}
            </ListGroup>
            {selectedParent && (
                <OptionSheet
                    title={selectedParent.is_owner ? 'Owner' : 'Co-parent'}
                    message={selectedParent.email}
                    options={getMenuOptions(selectedParent, parents, account)}
                    onSelect={(actionName) => actions[actionName](selectedParent)}
                    onClose={() => setSelectedParent(null)}
                />
            )}
        </>
    );
}
