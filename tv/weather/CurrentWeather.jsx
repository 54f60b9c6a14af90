export default function CurrentWeather() {
    return null;
}
