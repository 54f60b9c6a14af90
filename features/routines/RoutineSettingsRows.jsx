export default function RoutineSettingsRows() {
    return null;
}
