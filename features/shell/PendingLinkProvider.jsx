import { useState } from 'react';

import { PendingLinkContext } from './usePendingLink';

export default function PendingLinkProvider({ children }) {
    return <PendingLinkContext value={useState(null)}>{children}</PendingLinkContext>;
}
