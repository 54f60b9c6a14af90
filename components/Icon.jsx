import Feather from '@expo/vector-icons/Feather';
import { memo } from 'react';

import { COLORS } from '../constants/theme';

/** A decorative Feather icon. The control around it carries the accessibility label. */
function Icon({ name, size = 20, color = COLORS.text, style }) {
    return <Feather name={name} size={size} color={color} style={style} aria-hidden />;
}

export default memo(Icon);
