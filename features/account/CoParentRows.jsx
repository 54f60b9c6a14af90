export default function CoParentRows() {
    return null;
}
