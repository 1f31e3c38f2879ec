// eslint-disable-next-line no-restricted-imports -- in a browser, Modal is a dialog element with a focus trap
import { Modal } from 'react-native';
import type { ModalLayerProps } from './ModalLayer';

/** The dialog's `aria-modal` hides the page from screen readers. */
export const useIsModalOpen = (): boolean => false;

export function ModalLayer({ title, onClose, children }: ModalLayerProps) {
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
