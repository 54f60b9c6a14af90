import { NOW, TODAY } from './factories';

export function buildForecastDay(overrides) {
    return { date: TODAY, icon: 'cloud', description: 'Cloudy', temp_min: 11, temp_max: 21, ...overrides };
}

export function buildWeather(overrides) {
    return {
        fetched_at: NOW,
        current_temp: 18.5,
        icon: 'cloud',
        description: 'Cloudy',
        today_min: 11,
        today_max: 21,
        forecast: [
            buildForecastDay(),
            buildForecastDay({ date: '2027-01-13', icon: 'rain', description: 'Rain', temp_min: 4, temp_max: 9 }),
        ],
        credit: null,
        ...overrides,
    };
}
