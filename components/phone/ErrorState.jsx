import { getErrorMessage } from '../../utils/errorMessages';
import { usePendingCallback } from '../../hooks/usePendingCallback';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry, title = 'That didn’t load', children }) {
    const [handleRetry, isRetrying] = usePendingCallback(onRetry);
    return (
        <EmptyState
            emoji="📡"
            title={title}
            message={getErrorMessage(error)}
            actionLabel="Try again"
            onAction={handleRetry}
            isLoading={isRetrying}
        >
            {children}
        </EmptyState>
    );
}
