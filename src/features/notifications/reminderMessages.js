import { formatDate } from '../../domain/dates';
import { formatCents, sumCents } from '../../domain/money';
import { REMINDER_KINDS } from '../../domain/reminders';
import { getTenantName } from '../../domain/tenants';
import { i18n } from '../../i18n';

const MAX_LISTED_NAME_COUNT = 4;

const translateMessage = (key, values) => i18n.t(`notifications:${key}`, values);

function listNames(reminders, tenantsById) {
  const tenantIds = new Set(reminders.flatMap((reminder) => reminder.tenantIds));
  const tenants = [...tenantIds].map((id) => tenantsById[id]).filter(Boolean);
  const names = tenants.map(getTenantName).sort();
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const otherCount = names.length - MAX_LISTED_NAME_COUNT;
  return otherCount > 0 ? `${listedNames} +${otherCount}` : listedNames;
}

function summarizeKind(reminders, tenantsById) {
  const [{ kind, revisionDate }] = reminders;
  const detail =
    kind === 'revisionDue'
      ? { date: formatDate(revisionDate, i18n.language, 'dayMonth') }
      : { amount: formatCents(sumCents(reminders, 'balanceCents'), i18n.language) };
  return {
    title: translateMessage(`reminders.${kind}.title`, { count: reminders.length }),
    body: translateMessage(`reminders.${kind}.body`, {
      names: listNames(reminders, tenantsById),
      ...detail,
    }),
  };
}

/**
 * Builds the `{title, body, data}` of one day's reminders. The most pressing kind gives the title,
 * and each other kind adds a line. `data` has the shape of a push's: ids only for a single reminder.
 */
export function buildReminderMessage(reminders, tenantsById) {
  const groups = REMINDER_KINDS.map((kind) =>
    reminders.filter((reminder) => reminder.kind === kind),
  ).filter((group) => group.length > 0);
  const [mainSummary, ...otherSummaries] = groups.map((group) => summarizeKind(group, tenantsById));
  const otherLines = otherSummaries.map(({ title, body }) => `${title} · ${body}`);
  const [[{ kind, leaseId, rentPeriodId }]] = groups;
  const ids = rentPeriodId ? { leaseId, rentPeriodId } : { leaseId };

  return {
    title: mainSummary.title,
    body: [mainSummary.body, ...otherLines].join('\n'),
    data: reminders.length === 1 ? { kind, ...ids } : { kind },
  };
}
