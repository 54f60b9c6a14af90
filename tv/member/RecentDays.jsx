import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import Icon from '../../components/Icon';
import ProgressRing from '../../components/ProgressRing';
import { COLORS } from '../../constants/theme';
import { formatDate } from '../../utils/formatTime';
import { addDaysToDate } from '../../utils/localTime';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

const DAY_OFFSETS = [-7, -6, -5, -4, -3, -2, -1];
const RING_SIZE = scaleLength(76);

function describeRecord(record) {
    if (!record) return 'no record';
    if (record.complete) return 'all done';
    if (record.excused) return 'rest day';
    return record.tasks_due > 0 ? `${record.tasks_done} of ${record.tasks_due} done` : 'nothing to do';
}

function DayMark({ record, palette }) {
    if (record?.complete) {
        return (
            <ProgressRing size={RING_SIZE} progress={1} color={palette.accent} fill={palette.accent}>
                <Icon name="check" size={scaleLength(44)} color={palette.ink} />
            </ProgressRing>
        );
    }
    if (record?.excused) {
        return (
            <ProgressRing size={RING_SIZE} progress={0}>
                <EmojiImage emoji="🏖️" size={scaleLength(44)} />
            </ProgressRing>
        );
    }
    const hadTasks = record?.tasks_due > 0;
    return (
        <ProgressRing
            size={RING_SIZE}
            progress={hadTasks ? record.tasks_done / record.tasks_due : 0}
            color={palette.accent}
        >
            <TvText variant="caption" color={COLORS.textSecondary}>
                {hadTasks ? record.tasks_done : '–'}
            </TvText>
        </ProgressRing>
    );
}

/** The seven dates before `today`. A date that the server has not closed yet has no record. */
export default function RecentDays({ records, today, palette }) {
    return (
        <View style={styles.days}>
            {DAY_OFFSETS.map((offset) => {
                const date = addDaysToDate(today, offset);
                const record = records.find(({ local_date }) => local_date === date);
                const label = `${formatDate(date, 'EEEE')}: ${describeRecord(record)}`;
                return (
                    <View key={date} accessible aria-label={label} style={styles.day}>
                        <DayMark record={record} palette={palette} />
                        <TvText variant="caption" color={COLORS.textSecondary}>
                            {formatDate(date, 'EEE')}
                        </TvText>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    days: { flexDirection: 'row', gap: scaleLength(16) },
    day: { alignItems: 'center', gap: scaleLength(6) },
});
