import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, ScrollView, StyleSheet } from 'react-native';
import { COLORS, MAX_WIDTHS, RADIUS, SPACE } from '../../constants/theme';
import Backdrop from './Backdrop';
import Button from './Button';
import Column from './Column';
import { resolveDialog, useDialogStore } from './confirmAction';
import Text from './Text';

function registerHost(hostId) {
  useDialogStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useDialogStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

const cancelDialog = () => resolveDialog(false);

/**
 * Renders the dialog of confirmAction. iOS presents a modal only from the topmost one, so each Sheet
 * mounts its own host, and sets `isSuspended` to defer the dialog while the Sheet is closing.
 */
export default function DialogHost({ isSuspended }) {
  const { t } = useTranslation();
  const hostId = useId();
  const request = useDialogStore((state) =>
    state.hostIds.at(-1) === hostId ? state.request : null,
  );

  useEffect(() => registerHost(hostId), [hostId]);
  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);

  if (!request || isSuspended) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={request.title}
      onRequestClose={cancelDialog}
    >
      <Column flex align="center" justify="center" padding="xl">
        <Backdrop onPress={cancelDialog} />
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Column gap="sm">
            <Text variant="heading">{request.title}</Text>
            {request.message ? <Text color="secondary">{request.message}</Text> : null}
          </Column>
          <Column gap="sm">
            <Button
              variant={request.isDestructive ? 'danger' : 'primary'}
              label={request.confirmLabel ?? t('common.confirm')}
              onPress={() => resolveDialog(true)}
            />
            <Button
              variant="secondary"
              label={request.cancelLabel ?? t('common.cancel')}
              onPress={cancelDialog}
            />
          </Column>
        </ScrollView>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
    maxHeight: '90%',
    borderRadius: RADIUS.sheet,
    backgroundColor: COLORS.surface,
  },
  content: { gap: SPACE.xl, padding: SPACE.xl },
});
