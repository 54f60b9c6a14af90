import { randomUUID } from 'node:crypto';

/** The mock server's initial time: Tuesday 07:42 in the default household, which is on UTC. */
export const NOW = '2027-01-12T07:42:00.000Z';
export const TODAY = '2027-01-12';

export function buildHousehold(overrides) {
    return {
        id: 'b7a1c1de-0000-4000-8000-000000000001',
        name: 'Our family',
        timezone: 'Europe/London',
        lat: 53.8,
        lon: -1.55,
        place_label: 'Leeds',
        units: 'metric',
        clock_format: 24,
        idle_minutes: 5,
        slide_seconds: 10,
        night_hours_enabled: false,
        night_starts_at: '22:00:00',
        night_ends_at: '06:00:00',
        later_blocks_view_only: false,
        setup_checklist_dismissed: true,
        ...overrides,
    };
}

export function buildAccount(overrides) {
    return {
        id: randomUUID(),
        email: 'sam@example.com',
        household_id: buildHousehold().id,
        is_owner: true,
        has_password: true,
        ...overrides,
    };
}

export function buildMember(overrides) {
    return {
        id: randomUUID(),
        name: 'Mira',
        color: '#FF8A65',
        avatar: '🦊',
        role: 'child',
        sort: 0,
        star_balance: 0,
        current_streak: 0,
        best_streak: 0,
        recent_days: [],
        broken_streak: null,
        ...overrides,
    };
}

export function buildTask(overrides) {
    return { id: randomUUID(), title: 'Brush teeth', icon: '🪥', stars: 2, sort: 0, starts_on: null, ...overrides };
}

export function buildRoutine(member, overrides) {
    return {
        id: randomUUID(),
        member_id: member.id,
        title: 'School morning',
        days: 127,
        block: 'morning',
        active: true,
        recurrence: 'weekly',
        anchor_date: null,
        updated_at: NOW,
        tasks: [buildTask()],
        ...overrides,
    };
}

export function buildCompletion(member, task, overrides) {
    return {
        id: randomUUID(),
        task_id: task.id,
        member_id: member.id,
        local_date: TODAY,
        completed_at: NOW,
        source: 'tv',
        stars_awarded: task.stars,
        undone: false,
        undone_at: null,
        undone_source: null,
        ...overrides,
    };
}

export function buildSnapshot(overrides) {
    return {
        version: 1,
        partial: false,
        utc_offsets: [{ starts_at: '2026-10-25T01:00:00Z', offset_minutes: 0 }],
        household: buildHousehold(),
        subscription: { state: 'active', expires_at: '2027-02-12T00:00:00Z' },
        members: [],
        routines: [],
        completions: [],
        excused_periods: [],
        rewards: [],
        calendars: [],
        events: [],
        weather: null,
        photos_version: 0,
        photo_count: 0,
        ...overrides,
    };
}
