import { useI18n } from '../hooks/useI18n';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

export function ChartError({ onRetry }: { onRetry(): void }) {
  const { t } = useI18n();
  return (
    <Banner
      tone="danger"
      icon="error-outline"
      title={t('fleet.chart.failedTitle')}
      body={t('fleet.chart.failedBody')}
      action={<Button variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    />
  );
}
