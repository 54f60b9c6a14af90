export default function WeatherChip() {
    return null;
}
