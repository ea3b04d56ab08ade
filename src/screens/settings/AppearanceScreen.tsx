import { useI18n } from '../../hooks/useI18n';
import { LanguageChoice, ThemeChoice, updateSettings, useSettingsStore } from '../../store/settings';
import { RadioSection } from '../../ui/RadioSection';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

export function AppearanceScreen() {
  const { t } = useI18n();
  const settings = useSettingsStore();
  return (
    <Screen showBack title={t('settings.appearance')}>
      <ScrollContent>
        <RadioSection
          title={t('settings.theme')}
          options={ThemeChoice.options.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <RadioSection
          title={t('settings.language')}
          options={LanguageChoice.options.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={settings.language}
          onChange={(language) => updateSettings({ language })}
        />
      </ScrollContent>
    </Screen>
  );
}
