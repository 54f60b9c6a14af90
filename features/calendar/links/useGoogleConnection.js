import { useMutation } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useApi } from '../../../hooks/useApi';
import { useToast } from '../../../hooks/useOverlay';
import { useServices } from '../../../hooks/useServices';
import { CALENDAR_FETCH_TIMEOUT_MS, useCalendarMutation } from '../useCalendars';

/** Returns `connectGoogle(googleAccountId?)`, which opens Google's consent page. The id preselects that account. */
export function useConnectGoogle() {
    const api = useApi();
    const { openAuthSession } = useServices();
    const { showErrorToast } = useToast();
    const { mutate, isPending } = useMutation({
        async mutationFn(googleAccountId) {
            const returnUrl = createURL('calendars');
            const body = { return_url: returnUrl, google_account_id: googleAccountId };
            const { data } = await api.POST('/calendars/google/connect', { body });
            const resultUrl = await openAuthSession(data.consent_url, returnUrl);
            const completionCode = resultUrl && new URL(resultUrl).searchParams.get('completion_code');
            if (completionCode)
                router.navigate({ pathname: '/calendars', params: { completion_code: completionCode } });
        },
        onError: showErrorToast,
    });

    function connectGoogle(googleAccountId = null) {
        if (!isPending) mutate(googleAccountId);
    }
    return { connectGoogle, isConnecting: isPending };
}

/**
 * Completes the connection whose `completion_code` is in the route, and returns that mutation. The code comes from
 * useConnectGoogle, from a deep link that starts the app, or on Android from both.
 */
export function useGoogleCompletion() {
    const { completion_code: completionCode } = useLocalSearchParams();
    const submittedCodeRef = useRef(null);
    const completion = useCalendarMutation((api, body) =>
        api.POST('/calendars/google/complete', { body, timeoutMs: CALENDAR_FETCH_TIMEOUT_MS }),
    );
    const { mutate } = completion;

    useEffect(() => {
        if (!completionCode || completionCode === submittedCodeRef.current) return;
        submittedCodeRef.current = completionCode;
        mutate({ completion_code: completionCode });
    }, [completionCode, mutate]);

    return completion;
}
