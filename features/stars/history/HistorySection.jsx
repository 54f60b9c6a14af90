import { useState } from 'react';

import Banner from '../../../components/phone/Banner';
import Card from '../../../components/phone/Card';
import SectionLabel from '../../../components/phone/SectionLabel';
import Skeleton from '../../../components/phone/Skeleton';
import ThemedText from '../../../components/phone/ThemedText';
import { getErrorMessage } from '../../../utils/errorMessages';
import DaySheet from './DaySheet';
import HistoryGrid from './HistoryGrid';
import { useMemberHistory } from './useMemberHistory';

export default function HistorySection({ member, today }) {
    const { data: days, error, refetch } = useMemberHistory(member.id);
    const [selectedDate, setSelectedDate] = useState(null);
    const selectedIndex = days?.findIndex((day) => day.local_date === selectedDate) ?? -1;

    function renderHistory() {
        if (days?.length > 0) {
            return <HistoryGrid days={days} color={member.color} onSelectDate={setSelectedDate} />;
        }
        if (days) {
            return (
                <Card>
                    <ThemedText variant="detail">
                        Today is {member.name}’s first day. It shows here from tomorrow.
                    </ThemedText>
                </Card>
            );
        }
        if (error)
            return <Banner tone="error" message={getErrorMessage(error)} actionLabel="Try again" onAction={refetch} />;
        return <Skeleton count={1} height={256} />;
    }

    return (
        <>
            <SectionLabel title="Last 30 days" />
            {renderHistory()}
            {selectedIndex >= 0 && (
                <DaySheet
                    member={member}
                    day={days[selectedIndex]}
                    previousDate={days[selectedIndex - 1]?.local_date}
                    nextDate={days[selectedIndex + 1]?.local_date}
                    today={today}
                    onSelectDate={setSelectedDate}
                    onExcused={refetch}
                    onClose={() => setSelectedDate(null)}
                />
            )}
        </>
    );
}
