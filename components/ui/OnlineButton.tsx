import Button, { type ButtonProps } from './Button';
import OfflineGuard from './OfflineGuard';

/** A button for an action that needs the server. */
export default function OnlineButton(props: ButtonProps) {
  return <OfflineGuard>{(isOffline) => <Button {...props} isDisabled={isOffline || props.isDisabled} />}</OfflineGuard>;
}
