import { StyleSheet, View } from 'react-native';

import EmojiImage from '../../components/EmojiImage';
import ProgressRing from '../../components/ProgressRing';
import { COLORS } from '../../constants/theme';
import { formatDate } from '../../utils/formatTime';
import { addDaysToDate } from '../../utils/localTime';
import DoneMark from '../components/DoneMark';
import TvText from '../components/TvText';
import { scaleLength } from '../scale';

const DAY_OFFSETS = [-7, -6, -5, -4, -3, -2, -1];
const MARK_SIZE = 76;
const RING_SIZE = scaleLength(MARK_SIZE);
const MAX_FRACTION_LENGTH = 4;

function describeRecord(record) {
    if (!record) return 'no record';
    if (record.complete) return 'all done';
    if (record.excused) return 'rest day';
    return record.tasks_due > 0 ? `${record.tasks_done} of ${record.tasks_due} done` : 'nothing to do';
}

function formatFraction({ tasks_done, tasks_due }) {
    const fraction = `${tasks_done}/${tasks_due}`;
    return fraction.length <= MAX_FRACTION_LENGTH ? fraction : tasks_done;
}

function DayMark({ record, palette }) {
    if (record?.complete) return <DoneMark size={MARK_SIZE} palette={palette} />;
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
                {hadTasks ? formatFraction(record) : '–'}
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
