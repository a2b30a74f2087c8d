import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { DevApp } from './app/DevApp';

// Detaches inactive tabs in the browser, which is the default on Android and iOS.
enableScreens();
registerRootComponent(DevApp);
