import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from '@/frontend/application/CrashGuard';
import { DemoFrame } from '@/frontend/application/DemoFrame';
import { queryClient } from '@/frontend/application/queries';
import { SnackHost } from '@/frontend/components/common/Snack';
import { Root } from '@/frontend/navigation/Root';

export default function App(): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="dark" />
        <DemoFrame>
          <SnackHost>
            <CrashGuard>
              <Root />
            </CrashGuard>
          </SnackHost>
        </DemoFrame>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
