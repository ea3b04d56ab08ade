import { StackActions, useNavigation } from '@react-navigation/native';

import { setAddressDraft } from '../../store/addressDraft';

/** Returns to the screen that asked for a place. The map picker can be stacked on the address search, so both are popped. */
export function useFinishNewPlace(): () => void {
  const navigation = useNavigation();
  return () => {
    navigation.dispatch(StackActions.popToTop());
    setAddressDraft('');
  };
}
