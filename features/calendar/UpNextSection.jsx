export default function UpNextSection() {
    return null;
}
