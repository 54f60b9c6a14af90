import { screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../constants/time';
import { buildEvent } from '../../test/calendarFactories';
import { advanceTime } from '../../test/timers';
import { mira, renderFamilyTv } from '../../test/tvHousehold';

const getPanel = () => within(screen.getByTestId('agenda-panel'));
const getDay = (date) => within(screen.getByTestId(`agenda-day-${date}`));

function buildHourlyEvents(date, count) {
    return Array.from({ length: count }, (_, index) =>
        buildEvent(`Lesson ${index + 1}`, `${date}T${10 + index}:00`, `${date}T${10 + index}:30`),
    );
}

test('shows today with a countdown, and the next three days', async () => {
    await renderFamilyTv({
        events: [
            buildEvent('School run', '2027-01-12T08:15', '2027-01-12T08:45', { member_id: mira.id }),
            buildEvent('Piano', '2027-01-15T17:00', '2027-01-15T17:45'),
            buildEvent('Football', '2027-01-16T10:00', '2027-01-16T11:00'),
        ],
    });

    expect(getPanel().getByText('8:15 · in 33 min · Mira')).toBeOnTheScreen();
    expect(getDay('2027-01-15').getByText('17:00')).toBeOnTheScreen();
    expect(getPanel().queryByText('Football')).toBeNull();
});

test('says so when nothing is planned', async () => {
    await renderFamilyTv();

    expect(getPanel().getByText('Nothing planned today')).toBeOnTheScreen();
    expect(getPanel().getAllByText('Nothing planned')).toHaveLength(3);
});

test('moves on to the current event while offline', async () => {
    const events = [
        buildEvent('Breakfast club', '2027-01-12T08:00', '2027-01-12T09:00'),
        buildEvent('Assembly', '2027-01-12T09:00', '2027-01-12T09:30'),
    ];
    const { server } = await renderFamilyTv({ events }, { now: '2027-01-12T08:59:00Z' });
    server.setReachable(false);

    await advanceTime(2 * MINUTE_MS);

    expect(getPanel().getByLabelText(/^Breakfast club.*finished$/)).toBeOnTheScreen();
    expect(getPanel().getByText('Now · 9:00 – 9:30')).toBeOnTheScreen();
});

test('tomorrow becomes today at midnight', async () => {
    const events = [buildEvent('Dentist', '2027-01-13T09:30', '2027-01-13T10:00')];
    await renderFamilyTv({ events }, { now: '2027-01-12T23:59:30Z' });

    await advanceTime(MINUTE_MS);

    expect(getPanel().getByText('9:30 · in 9 h 30 min')).toBeOnTheScreen();
});

test('counts what does not fit of 30 events', async () => {
    const laterEvents = ['13', '14', '15'].flatMap((day) => buildHourlyEvents(`2027-01-${day}`, 6));
    await renderFamilyTv({ events: [...buildHourlyEvents('2027-01-12', 12), ...laterEvents] });

    const overflowLabels = getPanel().getAllByText(/more$/);
    expect(overflowLabels.map(({ props }) => props.children)).toEqual(['+8 more', '+5 more', '+5 more', '+5 more']);
});

test('drops finished events before upcoming ones', async () => {
    await renderFamilyTv({ events: buildHourlyEvents('2027-01-12', 12) }, { now: '2027-01-12T19:45:00Z' });

    expect(getPanel().getByText('Lesson 12')).toBeOnTheScreen();
    expect(getPanel().getByText('7 earlier')).toBeOnTheScreen();
});

test('all-day events never crowd out the next event', async () => {
    const allDayEvents = Array.from({ length: 9 }, (_, index) =>
        buildEvent(`Chore ${index}`, '2027-01-12', '2027-01-13'),
    );
    await renderFamilyTv({ events: [...allDayEvents, ...buildHourlyEvents('2027-01-12', 1)] });

    expect(getPanel().getByText('Lesson 1')).toBeOnTheScreen();
});
