import { attachments } from './attachments';
import { backups } from './backups';
import { catalog } from './catalog';
import { common } from './common';
import { lists } from './lists';
import { paint } from './paint';
import { storage } from './storage';
import { sync } from './sync';

export const en = {
  attachments,
  backups,
  catalog,
  common,
  lists,
  paint,
  storage,
  sync,
};
