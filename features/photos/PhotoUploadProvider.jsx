export default function PhotoUploadProvider({ children }) {
    return children;
}
