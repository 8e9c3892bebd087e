import QueryView, { type QueryViewProps } from './QueryView';
import type { ScreenProps } from './Screen';
import ScrollScreen from './ScrollScreen';

type QueryScreenProps<Data> = Pick<ScreenProps, 'title' | 'actions' | 'isMemberOnly'> & QueryViewProps<Data>;

/** A pushed screen that scrolls, refreshes, and shows one resource. */
export default function QueryScreen<Data>({ title, actions, isMemberOnly, ...queryViewProps }: QueryScreenProps<Data>) {
  return (
    <ScrollScreen title={title} actions={actions} isMemberOnly={isMemberOnly} isRefreshable>
      <QueryView {...queryViewProps} />
    </ScrollScreen>
  );
}
