import { attachments } from './attachments';
import { backups } from './backups';
import { common } from './common';
import { storage } from './storage';
import { sync } from './sync';

export const en = {
  attachments,
  backups,
  common,
  storage,
  sync,
};
