import QueryView, { type QueryViewProps } from './QueryView';
import ScrollBody from './ScrollBody';

/** A `QueryView` for content that scrolls by itself. Only the loading and error states get a scroll view. */
export default function QueryBody<Data>(props: QueryViewProps<Data>) {
  const view = <QueryView {...props} />;
  return props.query.data === undefined ? <ScrollBody isRefreshable>{view}</ScrollBody> : view;
}
