import Screen, { type ScreenProps } from './Screen';
import ScrollBody from './ScrollBody';

/** A pushed screen whose content scrolls. */
export default function ScrollScreen({ children, ...screenProps }: ScreenProps) {
  return (
    <Screen {...screenProps}>
      <ScrollBody isRefreshable={screenProps.isRefreshable}>{children}</ScrollBody>
    </Screen>
  );
}
