import { useI18n } from '../../hooks/useI18n';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import { Text } from '../../ui/Text';

export function Disclaimer() {
  const { t } = useI18n();
  return (
    <Card>
      <FactRow icon="info-outline" title={t('firstRun.disclaimer.title')} />
      <Text>{t('firstRun.disclaimer.body')}</Text>
    </Card>
  );
}
