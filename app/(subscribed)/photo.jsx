export { default } from '../../features/photos/PhotoViewerScreen';
