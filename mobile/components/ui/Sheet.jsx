import { useLayoutEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import Backdrop from './Backdrop';
import { confirmDiscard } from './confirmDiscard';
import Overlay from './Overlay';
import SheetPanel from './SheetPanel';
import ToastHost from './ToastHost';

/** With `isDirty`, the sheet asks for confirmation before it calls `onClose`. */
export default function Sheet({ visible, title, onClose, isDirty, ...props }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted.
  useLayoutEffect(() => {
    if (visible && Platform.OS !== 'web') Keyboard.dismiss();
  }, [visible]);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Overlay
      visible={Boolean(visible)}
      label={title}
      animationType="fade"
      onRequestClose={requestClose}
    >
      <Backdrop onPress={requestClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.frame, { paddingTop: insets.top + SPACE.xl }]}
      >
        <SheetPanel title={title} onClose={requestClose} {...props} />
      </KeyboardAvoidingView>
      <ToastHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
