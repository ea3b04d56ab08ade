import { BottomTabBar, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useDeferredValue } from 'react';

const MemoizedTabBar = memo(BottomTabBar);

/** Every push inside a tab changes the tab bar's props. Deferring them lets the pushed screen paint first. */
export function DeferredTabBar(props: BottomTabBarProps) {
  const deferredProps = useDeferredValue(props);
  return <MemoizedTabBar {...deferredProps} />;
}
