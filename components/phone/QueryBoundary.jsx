import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)` when `query` has data, even stale data, and otherwise its error or `skeleton`. */
export default function QueryBoundary({ query, skeleton = <Skeleton />, children }) {
    if (query.data !== undefined) return children(query.data);
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
