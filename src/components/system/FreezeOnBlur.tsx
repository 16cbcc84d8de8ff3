import {
  useIsFocused,
  useNavigation,
  useRoute,
  type ParamListBase,
} from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { memo, useEffect, useState, type PropsWithChildren } from 'react';

const Freeze = memo(
  function Freeze({ children }: PropsWithChildren<{ isFrozen: boolean }>) {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/** True while the stack uncovers this tab. A swipe back shows the tab before it gains focus. */
function useIsTabAppearing(): boolean {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const { key } = useRoute();
  const [isAppearing, setIsAppearing] = useState(false);

  useEffect(() => {
    const stack = navigation.getParent<NativeStackNavigationProp<ParamListBase>>();
    const unsubscribers = [
      stack.addListener('transitionStart', ({ data }) => {
        const { routes, index } = navigation.getState();
        setIsAppearing(!data.closing && routes[index]?.key === key);
      }),
      stack.addListener('transitionEnd', () => setIsAppearing(false)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, key]);

  return isAppearing;
}

/** Keeps a tab's last children while it is hidden, so that they never delay the visible screen. */
export function FreezeOnBlur({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const isAppearing = useIsTabAppearing();
  return <Freeze isFrozen={!isFocused && !isAppearing}>{children}</Freeze>;
}
