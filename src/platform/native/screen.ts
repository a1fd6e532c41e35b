import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { newId } from '../../services/ids';
import type { Screen } from '../../services/screen';

let lastStep: Promise<unknown> = Promise.resolve();

// In turn, or a quick return would take full brightness for the user's own level.
function inTurn(step: () => Promise<void>) {
  lastStep = lastStep.then(step).catch(() => undefined);
}

export const screen: Screen = {
  isHandheld: () => !Platform.isTV,

  keepAwake(report) {
    const tag = newId();
    inTurn(() =>
      activateKeepAwakeAsync(tag).then(
        () => report(true),
        () => report(false),
      ),
    );
    return () => inTurn(() => deactivateKeepAwake(tag));
  },

  brighten() {
    let usersLevel: number | undefined;
    inTurn(async () => {
      // Android overrides the level for one window; iOS changes it for good.
      if (Platform.OS === 'ios') {
        usersLevel = await Brightness.getBrightnessAsync();
      }
      await Brightness.setBrightnessAsync(1);
    });
    return () =>
      inTurn(() =>
        usersLevel === undefined
          ? Brightness.restoreSystemBrightnessAsync()
          : Brightness.setBrightnessAsync(usersLevel),
      );
  },
};
