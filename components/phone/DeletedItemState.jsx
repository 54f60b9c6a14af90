import { navigateBack } from '../../services/navigation';
import EmptyState from './EmptyState';

/** Replaces a screen whose subject, a `noun` such as 'routine', no longer exists. */
export default function DeletedItemState({ noun }) {
    return (
        <EmptyState
            emoji="🔍"
            title={`That ${noun} is gone`}
            message={`You or another parent deleted this ${noun}.`}
            actionLabel="Go back"
            onAction={navigateBack}
        />
    );
}
