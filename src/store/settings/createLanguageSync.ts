import { i18n } from '../../i18n';
import { chooseLanguage } from '../../i18n/chooseLanguage';
import type { AppServices, Unsubscribe } from '../../types/appServices';
import type { BackgroundWorker, StoreAccess } from '../storeTypes';

/** Keeps `i18n.language` equal to the language setting, or to the system language when the setting is `system`. */
export function createLanguageSync({ device }: AppServices, store: StoreAccess): BackgroundWorker {
  let subscriptions: Unsubscribe[] = [];

  function applyLanguage(): void {
    const language = chooseLanguage(store.getState().settings.language, device.getLanguageTags());
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  return {
    start: () => {
      applyLanguage();
      subscriptions = [
        device.subscribeToAppState(applyLanguage),
        store.subscribeToActions((_action, state, previousState) => {
          if (state.settings.language !== previousState.settings.language) applyLanguage();
        }),
      ];
    },
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
