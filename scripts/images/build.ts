import stars from '@assets/stars.json';

import { adaptiveIcon, appIcon } from './icons';
import { nebulaMap } from './nebulaMap';
import { save } from './png';
import { starAtlas } from './starAtlas';

save(starAtlas(stars), 'assets/images/star-atlas.png', { isOpaque: false });
save(nebulaMap(), 'assets/images/nebula.png', { isOpaque: true });
save(appIcon(), 'assets/images/icon.png', { isOpaque: true });
save(adaptiveIcon(), 'assets/images/adaptive-icon.png', { isOpaque: false });
