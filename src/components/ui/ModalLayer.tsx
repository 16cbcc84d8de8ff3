import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import { MAX_FONT_SCALE } from '../../theme';
import { useIsLayerCovered } from './layerStack';
import { MaxFontScaleContext } from './Text';
import { ToastHost } from './Toast';

interface ModalLayerProps {
  /** The accessible name of the dialog. */
  label?: string;
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the window, including native modals and layers mounted earlier.
 *
 * iOS uses FullWindowOverlay because a view controller presents only one Modal at a time. The
 * overlay also covers system sheets, so close the layer before opening one, such as the share sheet.
 */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps) {
  const isCovered = useIsLayerCovered();
  const content = (
    <GestureHandlerRootView onAccessibilityEscape={onRequestClose} style={StyleSheet.absoluteFill}>
      <KeyboardDismissal />
      {/* A layer that opens from a bar does not inherit the bar's limit. */}
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        {children}
        {!isCovered && <ToastHost />}
      </MaxFontScaleContext>
    </GestureHandlerRootView>
  );
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={isCovered}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

/** Blurs the input behind the layer. As the first child, it runs before any `autoFocus` in the layer. */
function KeyboardDismissal() {
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);
  return null;
}
