import { registerRootComponent } from 'expo';
import { launch } from '@/frontend/application/launch';
import App from './App';

launch();
registerRootComponent(App);
