import { Banner } from './Banner';
import { Button } from './Button';
import { useI18n } from '../hooks/useI18n';

interface Props {
  title: string;
  body: string;
  isRetrying?: boolean;
  onRetry(): void;
}

export function RetryBanner({ title, body, isRetrying, onRetry }: Props) {
  const { t } = useI18n();
  return (
    <Banner
      tone="danger"
      icon="error-outline"
      title={title}
      body={body}
      action={
        <Button variant="secondary" icon="refresh" label={t('common.retry')} busy={isRetrying} onPress={onRetry} />
      }
    />
  );
}
