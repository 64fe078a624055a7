import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { registerHeadlessTask } from './src/device/backgroundTasks';
import { disableReachabilityProbe } from './src/device/connectivity';
import { ignoreBackgroundNotificationEvents } from './src/device/notifications';
import { deviceServices } from './src/device/services';
import { updatePackages } from './src/storage/regions/updatePackages';

// These stay outside the app's components, because Android also runs this file with no screen.
disableReachabilityProbe();
ignoreBackgroundNotificationEvents();
registerHeadlessTask(() => updatePackages(deviceServices));

function Root() {
  return <App services={deviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
