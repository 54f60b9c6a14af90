export default function DayForecast() {
    return null;
}
