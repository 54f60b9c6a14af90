export default function AgendaPanel() {
    return null;
}
