import { View } from 'react-native';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { Section } from './Section';

interface Props<Value> {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function RadioSection<Value extends string>({ title, options, value, onChange }: Props<Value>) {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title}>
        <ListCard>
          {options.map((option) => (
            <ListRow
              key={option.value}
              title={option.label}
              checked={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ListCard>
      </View>
    </Section>
  );
}
