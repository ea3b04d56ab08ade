import { RetryBanner } from './RetryBanner';
import type { Feed } from '../hooks/useFeed';
import { useI18n } from '../hooks/useI18n';

interface Props {
  /** Names the missing data, for example "Drive time unavailable". */
  title: string;
  feed: Pick<Feed<unknown>, 'errorCode' | 'isLoading' | 'refetch'>;
}

/** Shows the error of `feed` with a Retry button. Renders nothing when `feed.errorCode` is undefined. */
export function PanelError({ title, feed: { errorCode, isLoading, refetch } }: Props) {
  const { t } = useI18n();
  if (!errorCode) return null;
  return <RetryBanner title={title} body={t(`common.errors.${errorCode}`)} isRetrying={isLoading} onRetry={refetch} />;
}
