import { KeyboardAvoidingView, Modal, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import Backdrop from './Backdrop';
import { confirmDiscard } from './confirmDiscard';
import DialogHost from './DialogHost';
import SheetPanel from './SheetPanel';
import ToastHost from './ToastHost';

// react-native-web removes the role, but not aria-modal, from a modal that another one covers.
const ROLE_PROPS = Platform.select({ web: { accessibilityRole: 'dialog' } });

/** With `isDirty`, the sheet asks for confirmation before it calls `onClose`. */
export default function Sheet({ visible, title, onClose, isDirty, ...props }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={Boolean(visible)}
      animationType="fade"
      aria-label={title}
      onRequestClose={requestClose}
      {...ROLE_PROPS}
    >
      <Backdrop onPress={requestClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + SPACE.xl }]}
      >
        <SheetPanel title={title} onClose={requestClose} {...props} />
      </KeyboardAvoidingView>
      <DialogHost isSuspended={!visible} />
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
