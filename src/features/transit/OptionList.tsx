import { openConnections, type Planned, type TransitOption } from '@dockward/core';

import { OptionCard } from './OptionCard';
import { useI18n } from '../../hooks/useI18n';
import { Column } from '../../ui/Column';
import { InlineNote } from '../../ui/InlineNote';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

interface Props {
  options: TransitOption[];
  plan: Planned;
  now: Date;
  onSelect(option: TransitOption): void;
}

/** The options that the rider can still take, with the connection of `plan` selected. */
export function OptionList({ options, plan: { connection, deadline }, now, onSelect }: Props) {
  const { t } = useI18n();
  // The rider's choice can be one that the latest reply no longer lists.
  const isUnlisted = connection && !options.some(({ id }) => id === connection.id);
  const openOptions = openConnections(isUnlisted ? [...options, connection] : options, deadline, now);
  const legs = openOptions.flatMap((option) => option.legs);
  const agencies = [...new Set(legs.flatMap((leg) => leg.agency ?? []))].join(', ');

  return (
    <Section title={t('transit.options')}>
      {legs.some((leg) => leg.lateMin) && <InlineNote label={t('transit.lateNote')} />}
      <Column gap="md" role="radiogroup" aria-label={t('transit.options')}>
        {openOptions.map((option) => (
          <OptionCard
            key={option.id}
            option={option}
            deadline={deadline}
            checked={option.id === connection?.id}
            onPress={() => onSelect(option)}
          />
        ))}
      </Column>
      <Text variant="caption" color="muted" centered>
        {t('transit.method')} {agencies && t('transit.credit', { agencies })}
      </Text>
    </Section>
  );
}
