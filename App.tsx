import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SaveFailureToast } from './src/components/SaveFailureToast';
import { ToastProvider } from './src/components/Toast';
import { LanguageProvider } from './src/locales/LanguageProvider';
import type { RootStackParamList } from './src/navigation';
import { ServicesContext } from './src/platform/services';
import type { Services } from './src/platform/services';
import { CompareScreen } from './src/screens/compare/CompareScreen';
import { CrashScreen } from './src/screens/crash/CrashScreen';
import { EditorScreen } from './src/screens/editor/EditorScreen';
import { MoveGuideScreen } from './src/screens/guide/MoveGuideScreen';
import { HomeScreen } from './src/screens/home/HomeScreen';
import { PlayerScreen } from './src/screens/player/PlayerScreen';
import { ScanScreen } from './src/screens/scan/ScanScreen';
import { ColourSchemeScreen } from './src/screens/settings/ColourSchemeScreen';
import { LanguageScreen } from './src/screens/settings/LanguageScreen';
import { SettingsScreen } from './src/screens/settings/SettingsScreen';
import { StoresProvider } from './src/stores/context';
import { colours } from './src/theme';

const Stack = createNativeStackNavigator<RootStackParamList>();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colours.background },
};

function RootStack() {
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        // From iOS 26 the back swipe starts anywhere by default, which would capture cube drags.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Home" component={HomeScreen} initialParams={{ tab: 'solve' }} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Player" component={PlayerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="MoveGuide" component={MoveGuideScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Language" component={LanguageScreen} />
        <Stack.Screen name="ColourScheme" component={ColourSchemeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoresProvider>
            <LanguageProvider>
              <ToastProvider>
                <SaveFailureToast />
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <RootStack />
                </ErrorBoundary>
              </ToastProvider>
            </LanguageProvider>
          </StoresProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colours.background },
});
