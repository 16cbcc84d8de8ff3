import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { motion, shadows, sizes, spacing } from '../../theme';
import { Banner, type BannerProps } from './Banner';
import { FadeInView } from './FadeInView';
import { useAnnouncement } from './useAnnouncement';

type Toast = Pick<BannerProps, 'icon' | 'title' | 'message' | 'action'>;
type ToastOptions = Partial<Omit<Toast, 'title'>>;

const ACTION_TOAST_DURATION = 6000;

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a brief confirmation, replacing the current toast. */
export function showToast(title: string, options?: ToastOptions): void {
  useToastStore.setState({ toast: { icon: 'checkmark-circle', title, ...options } });
}

export function showErrorToast(title: string, options?: ToastOptions): void {
  showToast(title, { icon: 'alert-circle', ...options });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Draws the current toast. The topmost ModalLayer mounts it, or OverlayHost when there is none. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  return toast && <ToastView toast={toast} />;
}

function ToastView({ toast }: { toast: Toast }) {
  const { top } = useSafeAreaInsets();
  const { action } = toast;
  useAnnouncement(toast.title);

  useEffect(() => {
    const timer = setTimeout(
      hideToast,
      toast.action ? ACTION_TOAST_DURATION : motion.toastDuration,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    hideToast();
    action?.onPress();
  }

  return (
    <FadeInView
      offset={-motion.enterOffset}
      style={[
        styles.container,
        { top: top + sizes.touchTarget + spacing.xs },
        !action && styles.passive,
      ]}
    >
      <Banner
        {...toast}
        action={action && { ...action, onPress: handleActionPress }}
        style={shadows.floating}
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passive: { pointerEvents: 'none' },
});
