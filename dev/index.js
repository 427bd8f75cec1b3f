import { registerRootComponent } from 'expo';

import { Preview } from './preview/Preview.js';
import { registerFonts } from './preview/fonts.js';

registerFonts();
registerRootComponent(Preview);
