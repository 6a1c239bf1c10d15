// eslint-disable-next-line no-restricted-imports -- the one wrapper of Modal
import { Modal, Platform } from 'react-native';

// react-native-web removes the role, but not aria-modal, from a modal that another one covers.
const ROLE_PROPS = Platform.select({ web: { accessibilityRole: 'dialog' } });

/** Covers the window, above any earlier overlay. iOS uses Overlay.ios.jsx. */
export default function Overlay({ visible, label, animationType, onRequestClose, children }) {
  // On web, focus returns to the opener when the exit animation ends, even from a field in use.
  const isClosingOnWeb = Platform.OS === 'web' && !visible;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={isClosingOnWeb ? 'none' : animationType}
      aria-label={label}
      onRequestClose={onRequestClose}
      {...ROLE_PROPS}
    >
      {children}
    </Modal>
  );
}
