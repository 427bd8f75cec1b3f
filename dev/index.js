import { registerRootComponent } from 'expo';

import { Preview } from './preview/Preview.js';
import { previewAdapters } from './preview/adapters.js';
import { registerFonts } from './preview/fonts.js';
import { startRideReplay } from './preview/rideReplay.js';
import { registerLocationTask } from '../src/reminders/registerLocationTask.js';

registerFonts();
registerLocationTask(previewAdapters);
startRideReplay(previewAdapters);
registerRootComponent(Preview);
