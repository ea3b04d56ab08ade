import type { NavigatorScreenParams } from '@react-navigation/native';

export type RoutesStackParams = {
  Home: undefined;
  Sailings: { directionId: string };
  SailingDetail: { sailingId: string };
  TransitLeg: { sailingId: string };
};

export type SettingsStackParams = {
  SettingsMenu: undefined;
  Places: undefined;
  Appearance: undefined;
  About: undefined;
};

export type TabParams = {
  Routes: NavigatorScreenParams<RoutesStackParams> | undefined;
  Map: { vesselId?: number } | undefined;
  Cameras: { terminalId?: number } | undefined;
  Reminders: undefined;
  Settings: NavigatorScreenParams<SettingsStackParams> | undefined;
};

/** `asStart` makes the new place the rider's start point once it is saved. */
type NewPlaceParams = { asStart: boolean };

export type RootStackParams = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  AddressSearch: NewPlaceParams;
  PickOnMap: NewPlaceParams;
};
