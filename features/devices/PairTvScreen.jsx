import { useLocalSearchParams } from 'expo-router';

import HouseholdLinkGuard from '../shell/HouseholdLinkGuard';
import { parseCodeParameter } from './pairingCode';
import PairTvForm from './PairTvForm';

export default function PairTvScreen() {
    const code = parseCodeParameter(useLocalSearchParams().code);
    return (
        <HouseholdLinkGuard href={`/pair-tv?code=${code}`}>
            <PairTvForm key={code} initialCode={code} />
        </HouseholdLinkGuard>
    );
}
