import type { Bulletin } from '@dockward/core';
import { useState } from 'react';

import { useI18n } from '../../hooks/useI18n';
import { joinAsSentence } from '../../i18n/join';
import { createThemedStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Column';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TouchTarget } from '../../ui/TouchTarget';

/** A summary row that opens all `bulletins` in a sheet. Bulletins that affect sailings are listed first. */
export function Bulletins({ bulletins = [], now }: { bulletins?: Bulletin[]; now: Date }) {
  const { t, formatAge } = useI18n();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (bulletins.length === 0) return null;

  const alerts = bulletins.filter(({ kind }) => kind !== 'notice');
  const notices = bulletins.filter(({ kind }) => kind === 'notice');
  const hasAlerts = alerts.length > 0;
  const title = t('sailings.bulletinCount', { count: bulletins.length });
  const topics = [...new Set(alerts.map(({ kind }) => t(`sailings.bulletinKind.${kind}`)))].join(', ');
  return (
    <>
      <TouchTarget
        aria-label={joinAsSentence(title, topics)}
        onPress={() => setIsOpen(true)}
        style={[styles.summary, hasAlerts && styles.alert]}
      >
        <Icon name="campaign" color={hasAlerts ? 'warning' : 'muted'} />
        <Column fill>
          <Text variant="captionStrong" color={hasAlerts ? 'warning' : 'text'}>
            {title}
          </Text>
          {hasAlerts && <Text variant="caption">{topics}</Text>}
        </Column>
        <Icon name="chevron-right" />
      </TouchTarget>
      {isOpen && (
        <Sheet title={t('sailings.bulletins')} onClose={() => setIsOpen(false)}>
          {[...alerts, ...notices].map((bulletin) => (
            <Card key={bulletin.id}>
              <Column gap="xs">
                <Text variant="strong">{bulletin.title}</Text>
                <Text variant="caption" color="muted">
                  {t('sailings.posted', { age: formatAge(bulletin.publishedAt, now) })}
                </Text>
              </Column>
              {bulletin.text && bulletin.text !== bulletin.title ? <Text selectable>{bulletin.text}</Text> : null}
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: colors.mutedSoft,
  },
  alert: { backgroundColor: colors.warningSoft },
}));
