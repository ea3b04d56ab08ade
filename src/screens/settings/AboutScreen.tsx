import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { useI18n } from '../../hooks/useI18n';
import { Card } from '../../ui/Card';
import { FactRow } from '../../ui/FactRow';
import type { IconName } from '../../ui/Icon';
import { ListCard } from '../../ui/ListCard';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

const OPERATOR_URL = 'https://wsdot.wa.gov/ferries';

const CREDITS = [
  { name: 'ferries', icon: 'directions-boat' },
  { name: 'roads', icon: 'directions-car' },
  { name: 'transit', icon: 'directions-bus' },
  { name: 'places', icon: 'place' },
  { name: 'chart', icon: 'map' },
  { name: 'fonts', icon: 'text-fields' },
] as const satisfies { name: string; icon: IconName }[];

export function AboutScreen() {
  const { t } = useI18n();
  const privacyUrl: string | undefined = Constants.expoConfig?.extra?.privacyUrl;
  return (
    <Screen showBack title={t('settings.about.title')}>
      <ScrollContent>
        <Section title={t('settings.about.privacy')}>
          <Card>
            <Text>{t('settings.about.privacyPhone')}</Text>
            <Text>{t('settings.about.privacyServer')}</Text>
          </Card>
        </Section>
        <Section title={t('settings.about.credits')}>
          <Card>
            {CREDITS.map(({ name, icon }) => (
              <FactRow
                key={name}
                icon={icon}
                title={t(`settings.credits.${name}.title`)}
                detail={t(`settings.credits.${name}.detail`)}
              />
            ))}
          </Card>
        </Section>
        <ListCard>
          {privacyUrl ? (
            <ListRow
              icon="open-in-new"
              title={t('settings.about.policy')}
              onPress={() => void Linking.openURL(privacyUrl)}
            />
          ) : null}
          <ListRow
            icon="open-in-new"
            title={t('settings.about.operator')}
            onPress={() => void Linking.openURL(OPERATOR_URL)}
          />
        </ListCard>
        <Text variant="caption" color="muted" centered>{`Dockward ${Constants.expoConfig?.version ?? ''}`}</Text>
      </ScrollContent>
    </Screen>
  );
}
