import { AppState } from 'react-native';
import { showError } from '../components/toast';
import { device } from '../core/device';
import { usePreferences } from '../core/preferences';
import { useSession, type Ending } from '../core/session';
import { translator } from '../i18n/texts';
import { refreshStaleBanks } from './actions';
import { useActiveEngine } from './active';
import { noticeOfDropped } from './droppedEdit';
import { SyncEngine } from './engine';
import { openStore } from './openStore';
import { syncTexts } from './texts';
import { httpTransport } from './transport';

function connect(userId: string): (ending: Ending | null) => void {
  const engine: SyncEngine = new SyncEngine({
    transport: httpTransport,
    store: openStore(userId),
    deviceTime: Date.now,
    newKey: device.newId,
    onDropped({ edit, key }, reason) {
      const notice = noticeOfDropped(engine.ledger, edit, key, reason);
      if (notice) engine.submit(notice);
    },
    onUnsaved: () => showError(translator(syncTexts)('unsaved')),
  });

  function followLanguage(): void {
    if (!engine.ready) return;
    const { locale, isLocaleChosen } = usePreferences.getState();
    const stored = engine.ledger.profile.locale;
    if (!isLocaleChosen && stored === locale) return;
    usePreferences.setState({ locale: isLocaleChosen ? locale : stored, isLocaleChosen: false });
    if (isLocaleChosen && stored !== locale) engine.submit({ name: 'editProfile', input: { locale } });
  }

  function open(): void {
    engine.setPaused(false);
    void engine.sync().then((reached) => (reached ? refreshStaleBanks() : undefined));
  }

  const stopFollowing = engine.subscribe(followLanguage);
  const stopWatching = device.watchSyncCues(() => void engine.sync());
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') open();
    else if (state === 'background') engine.setPaused(true);
  });
  useActiveEngine.setState({ engine });
  followLanguage();
  open();

  return (ending) => {
    stopFollowing();
    stopWatching();
    appState.remove();
    engine.close({ keepQueue: ending === null || ending === 'expired' });
    useActiveEngine.setState({ engine: null });
  };
}

/** Runs a sync engine for whoever is signed in, until the returned function is called. */
export function followSession(): () => void {
  let connectedId: string | undefined;
  let disconnect: ReturnType<typeof connect> | undefined;

  function follow(): void {
    const { user, ending } = useSession.getState();
    if (user?.userId === connectedId) return;
    disconnect?.(ending);
    connectedId = user?.userId;
    disconnect = user ? connect(user.userId) : undefined;
  }

  follow();
  return useSession.subscribe(follow);
}
