import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

/** The native window of a sheet. On Android it is outside the app's gesture root, so it has its own. */
export default function SheetModal({ title, onRequestClose, children }) {
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            onRequestClose={() => onRequestClose()}
        >
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </Modal>
    );
}
