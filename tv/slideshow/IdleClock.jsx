import { useHouseholdTime } from '../../hooks/useHouseholdTime';
import { useSnapshot } from '../../hooks/useSnapshot';
import { formatClockTime } from '../../utils/formatTime';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

const PERIOD_SIZE_RATIO = 0.28;

/** The household's time, with digits of `fontSize` canvas pixels and a smaller "am" or "pm". */
export default function IdleClock({ fontSize, color }) {
    const clockFormat = useSnapshot().household.clock_format;
    const time = useHouseholdTime(({ minuteOfDay }) => formatClockTime(minuteOfDay, clockFormat));
    const [digits, period] = time.split(' ');
    const size = scaleLength(fontSize);
    const createSizeStyle = (ratio) => ({
        fontSize: size * ratio,
        lineHeight: size,
        letterSpacing: -0.03 * size * ratio,
    });

    return (
        <TvText variant="clock" color={color} style={createSizeStyle(1)}>
            {digits}
            {period && (
                <TvText
                    variant="headline"
                    color={color}
                    style={createSizeStyle(PERIOD_SIZE_RATIO)}
                >{` ${period}`}</TvText>
            )}
        </TvText>
    );
}
