import { COLORS } from '../../constants/theme';

export const TONES = {
    info: { color: COLORS.accentText, icon: 'info' },
    success: { color: COLORS.success, icon: 'check-circle' },
    warning: { color: COLORS.warning, icon: 'alert-triangle' },
    error: { color: COLORS.error, icon: 'alert-circle' },
};
