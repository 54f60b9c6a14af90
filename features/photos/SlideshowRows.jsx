export default function SlideshowRows() {
    return null;
}
