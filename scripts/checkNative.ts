import { checkBundles } from './native/checkBundles';
import { checkConfig } from './native/checkConfig';

checkConfig();
checkBundles();
