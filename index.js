import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { createNativeServices } from './src/api/device/native';
import { App } from './src/App';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
