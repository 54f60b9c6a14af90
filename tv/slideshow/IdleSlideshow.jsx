export default function IdleSlideshow({ children }) {
    return children;
}
