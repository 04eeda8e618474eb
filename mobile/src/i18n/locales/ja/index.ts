import { attachments } from './attachments';
import { backups } from './backups';
import { catalog } from './catalog';
import { color } from './color';
import { common } from './common';
import { conflicts } from './conflicts';
import { diary } from './diary';
import { equivalents } from './equivalents';
import { exporting } from './exporting';
import { forms } from './forms';
import { home } from './home';
import { importing } from './importing';
import { kitInstructions } from './kitInstructions';
import { lists } from './lists';
import { models } from './models';
import { onboarding } from './onboarding';
import { paint } from './paint';
import { paintSets } from './paintSets';
import { plan } from './plan';
import { recentlyDeleted } from './recentlyDeleted';
import { requiredPaints } from './requiredPaints';
import { scan } from './scan';
import { settings } from './settings';
import { shareBuild } from './shareBuild';
import { shops } from './shops';
import { stock } from './stock';
import { storage } from './storage';
import { subscription } from './subscription';
import { sync } from './sync';
import { tabs } from './tabs';
import { yearSummary } from './yearSummary';
import type { Translation } from '../../Translation';

export const ja: Translation<'other'> = {
  attachments,
  backups,
  catalog,
  color,
  common,
  conflicts,
  diary,
  equivalents,
  exporting,
  forms,
  home,
  importing,
  kitInstructions,
  lists,
  models,
  onboarding,
  paint,
  paintSets,
  plan,
  recentlyDeleted,
  requiredPaints,
  scan,
  settings,
  shareBuild,
  shops,
  stock,
  storage,
  subscription,
  sync,
  tabs,
  yearSummary,
};
