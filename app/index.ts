import { registerRootComponent } from 'expo';
import App from './App';
import { prepareStart } from './src/services/start';

prepareStart();
registerRootComponent(App);
