import type { ReactNode } from 'react';
import type { QueryState } from '../../hooks/useServiceQuery';
import { ErrorView } from './ErrorView';
import { LoadingView, type SkeletonShape } from './LoadingView';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: SkeletonShape;
  /** For a form: a failed refresh keeps the loaded content, and with it the user's input. */
  keepsDataOnError?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws a query's loading and failed states, and otherwise its data. */
export function QueryView<Data>(props: QueryViewProps<Data>): ReactNode {
  const { query, skeleton, keepsDataOnError = false, children } = props;
  const { data, error } = query;
  if (data !== undefined && (!error || keepsDataOnError)) return children(data);
  if (error) return <ErrorView error={error} onRetry={() => void query.refetch()} />;
  return <LoadingView shape={skeleton} />;
}
