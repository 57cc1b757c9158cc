import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/frames/ErrorBoundary';
import { FeedbackHost } from './src/components/ui/FeedbackHost';
import { GestureRoot } from './src/components/ui/Gestures';
import { LanguageProvider } from './src/context/LanguageContext';
import { SessionProvider } from './src/context/SessionContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { AppNavigator } from './src/navigation/AppNavigator';
import { reportCrash } from './src/services/crash-reports';

// Requests go out whatever the system says of the network, so that a failure can be explained.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: 1, gcTime: 0 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export default function App() {
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <ThemeProvider>
          <LanguageProvider>
            <ErrorBoundary onCrash={reportCrash}>
              <FeedbackHost>
                <QueryClientProvider client={queryClient}>
                  <SessionProvider>
                    <AppNavigator />
                  </SessionProvider>
                </QueryClientProvider>
              </FeedbackHost>
            </ErrorBoundary>
          </LanguageProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
