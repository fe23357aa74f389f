import { checkBundles } from './phone/checkBundles.js';
import { checkPermissions } from './phone/checkPermissions.js';

checkPermissions();
checkBundles();
