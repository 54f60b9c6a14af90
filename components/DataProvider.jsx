import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { ServicesContext } from '../hooks/useServices';
import { createDataLayer } from '../services/dataLayer';

/** Provides `services` and the data layer. Renders `children` once the stored session and cache are loaded. */
export default function DataProvider({ services, children }) {
    const [context] = useState(() => ({ ...services, ...createDataLayer(services) }));
    const [isRestored, setIsRestored] = useState(false);

    useEffect(() => {
        let isMounted = true;
        let stopDataLayer;
        context.restore().then(() => {
            if (!isMounted) return;
            stopDataLayer = context.start();
            setIsRestored(true);
        });
        return () => {
            isMounted = false;
            stopDataLayer?.();
        };
    }, [context]);

    return (
        <ServicesContext value={context}>
            <QueryClientProvider client={context.queryClient}>{isRestored && children}</QueryClientProvider>
        </ServicesContext>
    );
}
