import { useSnapshot, useSnapshotStatus } from '../../hooks/useSnapshot';
import QueryBoundary from './QueryBoundary';

/** A QueryBoundary for the household's snapshot. */
export default function SnapshotBoundary(boundaryProps) {
    const data = useSnapshot();
    const { error, requestSync } = useSnapshotStatus();
    return <QueryBoundary query={{ data, error, refetch: requestSync }} {...boundaryProps} />;
}
