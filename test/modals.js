import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

/**
 * Returns the titles of the mounted native modals. iOS drops a modal that opens while another closes, so a
 * confirmation has to appear in the modal of the sheet that asked for it.
 */
export function getModalTitles() {
    return screen.UNSAFE_queryAllByType(Modal).map((modal) => modal.props['aria-label']);
}
