import Svg, { Circle, Path } from 'react-native-svg';

import { scaleLength } from '../scale';

/** A filled circle with a check mark. Its stroke is heavier than the icon font's, to be read across a room. */
export default function DoneMark({ size, palette }) {
    return (
        <Svg width={scaleLength(size)} height={scaleLength(size)} viewBox="0 0 48 48">
            <Circle cx={24} cy={24} r={24} fill={palette.accent} />
            <Path
                d="M14 25l7 7 13-15"
                fill="none"
                stroke={palette.ink}
                strokeWidth={4.5}
                strokeLinecap="round"
                strokeLinejoin="round"
            />
        </Svg>
    );
}
