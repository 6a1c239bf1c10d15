// eslint-disable-next-line no-restricted-imports -- the one wrapper of Modal
import { Modal, Platform } from 'react-native';

// react-native-web removes the role, but not aria-modal, from a modal that another one covers.
const ROLE_PROPS = Platform.select({ web: { accessibilityRole: 'dialog' } });

/** Covers the window, above any earlier overlay. iOS uses Overlay.ios.jsx. */
export default function Overlay({ visible, label, animationType, onRequestClose, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={animationType}
      aria-label={label}
      onRequestClose={onRequestClose}
      {...ROLE_PROPS}
    >
      {children}
    </Modal>
  );
}
