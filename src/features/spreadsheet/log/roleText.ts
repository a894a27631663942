import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { SHEET_FIELDS } from '@/domain/spreadsheet/fields';
import { isLogRole, LOG_ROLES, withRole, type LogRole, type Role } from '@/domain/wear-log/roles';
import { label } from '@/text/label';
import { columnLabel } from '@/text/sheetWords';

import type { ColumnKind } from '../ColumnList';

const ROLE_LABELS: Readonly<Record<LogRole, MessageDescriptor>> = {
  date: msg`Date worn`,
  garments: msg`Garments worn`,
  note: msg`Note for the day`,
  change: msg`Change of clothes`,
  timestamp: msg`Time of entry`,
  ticks: msg`Check marks`,
  period: msg`Wears in a month or year`,
  initial: msg`Wears before the log`,
};

export const LOG_COLUMNS: ColumnKind<NonNullable<Role>> = {
  options: [...LOG_ROLES, ...SHEET_FIELDS],
  labelOf: (role) => (isLogRole(role) ? label(ROLE_LABELS[role]) : columnLabel(role)),
  fieldOf: (role) => (isLogRole(role) ? null : role),
  assign: withRole,
};
