import type { AccessLogEntry } from '@portal/contract';
import type { TFunction } from 'i18next';
import { listScope } from '@/components/patient/sharing/scope-words';

export function titleOf(t: TFunction, entry: AccessLogEntry, ownRecord: boolean): string {
  const { kind, byCaller, actorName, granteeName } = entry;
  const names = { actorName, granteeName };
  switch (kind) {
    case 'read':
      return t(ownRecord ? 'consent.activity.readYours' : 'consent.activity.read', names);
    case 'refused_elsewhere':
      return t(granteeName ? 'consent.activity.closedFor' : 'consent.activity.closedForAll', names);
    case 'refused':
    case 'requested':
    case 'expired':
      return t(`consent.activity.${kind}`, names);
    default:
      return t(`consent.activity.${byCaller ? 'byYou' : 'byOther'}.${kind}`, names);
  }
}

function particularsOf(t: TFunction, entry: AccessLogEntry): (string | null)[] {
  const { kind, until, facilityName } = entry;
  const parts = listScope(t, entry);
  switch (kind) {
    case 'granted':
      return [
        until ? t('consent.activity.through', { until }) : t('consent.activity.endless'),
        parts,
      ];
    case 'read':
    case 'requested':
      return [parts, facilityName];
    case 'shared':
      return [parts || t('consent.activity.nothing')];
    case 'refused':
      return [t('consent.activity.notShown')];
    case 'refused_elsewhere':
      return [t('consent.activity.elsewhere')];
    case 'expired':
      return [t('consent.activity.endPassed')];
    case 'withdrawn':
      return [t('consent.activity.withClinic')];
    default:
      return [];
  }
}

/** What a line says after its time. */
export function detailsOf(t: TFunction, entry: AccessLogEntry): string[] {
  const { count, lastAt } = entry;
  const repeats = count > 1 ? t('consent.activity.repeats', { times: count, lastAt }) : null;
  return [...particularsOf(t, entry), repeats].flatMap((detail) => detail || []);
}
