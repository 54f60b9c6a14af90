import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { createRemoteInput } from './remoteInput';
import { RemoteInputContext } from './useRemote';

export default function RemoteInputProvider({ children }) {
    const { remoteControl } = useServices();
    const [remoteInput] = useState(() => createRemoteInput(remoteControl));

    useEffect(() => remoteInput.start(), [remoteInput]);

    return <RemoteInputContext value={remoteInput}>{children}</RemoteInputContext>;
}
