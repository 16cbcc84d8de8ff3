import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren } from 'react';

const Freeze = memo(
  function Freeze({ children }: PropsWithChildren<{ isFrozen: boolean }>) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/** Keeps its last children while the screen is covered, so that they never delay the top screen. */
export function FreezeOnBlur({ children }: PropsWithChildren) {
  return <Freeze isFrozen={!useIsFocused()}>{children}</Freeze>;
}
