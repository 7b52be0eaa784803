import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { afterPaint } from './components/afterPaint';
import { CrashBoundary } from './components/CrashBoundary';
import { DoubleTapGuard } from './components/DoubleTapGuard';
import { FeedbackHost } from './components/feedback/FeedbackHost';
import { OverlayHost } from './components/overlays/OverlayHost';
import { RootStack } from './navigation/RootStack';
import { CrashNotice } from './screens/launch/CrashNotice';
import { LaunchCover } from './screens/launch/LaunchCover';
import { Recovery } from './screens/launch/Recovery';
import { useDayRollover } from './screens/launch/useDayRollover';
import { useLaunch } from './screens/launch/useLaunch';
import { ServicesContext, useServices } from './services';
import { clearUnfinishedBackup } from './store/actions/settings';
import { LookProvider } from './theme/LookProvider';

function Opened({ store }) {
  const services = useServices();
  useDayRollover(store);
  useEffect(() => {
    afterPaint().then(() => store.commit(clearUnfinishedBackup(services)));
  }, [store, services]);
  return (
    <StoreProvider store={store}>
      <CrashBoundary Fallback={CrashNotice}>
        <OverlayHost>
          <RootStack />
        </OverlayHost>
      </CrashBoundary>
    </StoreProvider>
  );
}

export function App({ services }) {
  const { store, error, retry } = useLaunch(services);
  return (
    <ServicesContext value={services}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DoubleTapGuard>
          <LookProvider>
            <FeedbackHost>
              {store && <Opened store={store} />}
              {error && (
                <OverlayHost>
                  <Recovery error={error} onRetry={retry} />
                </OverlayHost>
              )}
              {!store && !error && <LaunchCover />}
            </FeedbackHost>
          </LookProvider>
        </DoubleTapGuard>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
