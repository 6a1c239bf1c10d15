import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { COLORS, MAX_WIDTHS, RADIUS, SPACE } from '../../constants/theme';
import Backdrop from './Backdrop';
import Button from './Button';
import Column from './Column';
import { resolveDialog, useDialogStore } from './confirmAction';
import Overlay from './Overlay';
import Text from './Text';

const cancelDialog = () => resolveDialog(false);

/** Renders the dialog of confirmAction. */
export default function DialogHost() {
  const { t } = useTranslation();
  const request = useDialogStore((state) => state.request);

  useEffect(() => {
    if (request) Keyboard.dismiss();
  }, [request]);

  if (!request) return null;
  return (
    <Overlay visible label={request.title} onRequestClose={cancelDialog}>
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
    </Overlay>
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
