export default function TvStatusRow() {
    return null;
}
