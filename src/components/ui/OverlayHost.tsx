import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import {
  hideActionSheet,
  resolveConfirmation,
  useDialogStore,
  type ConfirmationOptions,
  type SheetAction,
} from './dialogs';
import { Heading } from './Heading';
import { useHasModalLayer } from './layerStack';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';
import { hideToast, ToastHost } from './Toast';

function closeOverlays() {
  hideToast();
  hideActionSheet();
  resolveConfirmation(false);
}

/** Draws what `showToast`, `confirmAction` and `showActionSheet` request. Mount it once, after the navigator. */
export function OverlayHost() {
  const { confirmation, actionSheet } = useDialogStore();
  const hasModalLayer = useHasModalLayer();
  useEffect(() => closeOverlays, []);
  return (
    <>
      {!hasModalLayer && <ToastHost />}
      <BottomSheet
        isVisible={actionSheet !== null}
        onClose={hideActionSheet}
        title={actionSheet?.title}
        subtitle={actionSheet?.subtitle}
        accessibilityLabel={actionSheet?.title ?? 'Actions'}
      >
        <SettingsGroup variant="flush">
          {actionSheet?.actions.map((action) => (
            <ActionRow key={action.label} {...action} />
          ))}
        </SettingsGroup>
      </BottomSheet>
      <BottomSheet
        isVisible={confirmation !== null}
        onClose={() => resolveConfirmation(false)}
        accessibilityLabel={confirmation?.title}
      >
        {confirmation && <Confirmation {...confirmation} />}
      </BottomSheet>
    </>
  );
}

function ActionRow({ label, description, icon, tone, isDestructive, onPress }: SheetAction) {
  function handlePress() {
    hideActionSheet();
    onPress();
  }

  return (
    <SettingsRow
      title={label}
      subtitle={description}
      icon={icon}
      tone={isDestructive ? 'danger' : tone}
      titleColor={isDestructive ? 'danger' : 'text'}
      hasChevron={false}
      onPress={handlePress}
    />
  );
}

function Confirmation({
  title,
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel = 'Cancel',
  icon,
  tone,
  isDestructive,
}: ConfirmationOptions) {
  return (
    <View style={styles.confirmation}>
      <Heading
        variant="title2"
        align="center"
        title={title}
        message={message}
        icon={icon}
        tone={tone ?? (isDestructive ? 'danger' : 'primary')}
      />
      <View style={styles.buttons}>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          icon={confirmIcon}
          onPress={() => resolveConfirmation(true)}
        />
        <Button variant="neutral" label={cancelLabel} onPress={() => resolveConfirmation(false)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  confirmation: { gap: spacing.xl, paddingTop: spacing.xs },
  buttons: { gap: spacing.sm },
});
