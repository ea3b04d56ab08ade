import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';

import { CameraGrid } from '../features/cameras/CameraGrid';
import { TerminalFilter } from '../features/cameras/TerminalFilter';
import { useCameras } from '../features/cameras/useCameras';
import { useTerminalSelection } from '../features/cameras/useTerminalSelection';
import { useI18n } from '../hooks/useI18n';
import type { TabParams } from '../lib/screenParams';
import { Screen } from '../ui/Screen';

export function CamerasScreen({ route }: BottomTabScreenProps<TabParams, 'Cameras'>) {
  const { t } = useI18n();
  const feed = useCameras();
  const { options, selectedId, selectedTerminals, selectTerminal } = useTerminalSelection(route.params);

  // The keys reset the scroll positions.
  return (
    <Screen title={t('common.tabs.Cameras')} fullWidth asOf={feed.fetchedAt}>
      <TerminalFilter
        key={`filter-${options[0]?.id}`}
        terminals={options}
        selectedId={selectedId}
        onSelect={selectTerminal}
      />
      <CameraGrid key={`grid-${selectedId}`} feed={feed} terminals={selectedTerminals} />
    </Screen>
  );
}
