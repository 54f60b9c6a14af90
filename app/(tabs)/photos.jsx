export { default } from '../../features/photos/PhotosScreen';
