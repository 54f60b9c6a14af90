import { describeWeather } from '../utils/weather';
import { useHouseholdTime } from './useHouseholdTime';
import { useSnapshot } from './useSnapshot';

/** Returns the result of `describeWeather` for the current minute. */
export function useWeather() {
    const snapshot = useSnapshot();
    const { nowMs, date } = useHouseholdTime();
    return describeWeather(snapshot?.weather, { units: snapshot?.household.units, nowMs, date });
}
