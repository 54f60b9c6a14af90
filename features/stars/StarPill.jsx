import StatPill from '../../components/phone/StatPill';
import { formatCount } from '../../utils/formatCount';

export default function StarPill({ starCount }) {
    return <StatPill emoji="⭐" value={starCount} label={formatCount(starCount, 'star')} />;
}
