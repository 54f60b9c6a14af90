export default function CalendarSettingsRow() {
    return null;
}
