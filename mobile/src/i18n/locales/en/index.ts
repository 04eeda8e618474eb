import { attachments } from './attachments';
import { backups } from './backups';
import { catalog } from './catalog';
import { color } from './color';
import { common } from './common';
import { diary } from './diary';
import { forms } from './forms';
import { kitInstructions } from './kitInstructions';
import { lists } from './lists';
import { models } from './models';
import { paint } from './paint';
import { requiredPaints } from './requiredPaints';
import { shops } from './shops';
import { storage } from './storage';
import { sync } from './sync';

export const en = {
  attachments,
  backups,
  catalog,
  color,
  common,
  diary,
  forms,
  kitInstructions,
  lists,
  models,
  paint,
  requiredPaints,
  shops,
  storage,
  sync,
};
