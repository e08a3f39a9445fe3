import { toCairoDate, type Case, type Client, type Hearing } from '@dosseh/domain';
import type { Formatter } from '../../i18n/formatter';
import { describeCase } from '../../i18n/recordDescriptions';

export interface ClientUpdate {
  client: Client;
  courtCase: Case;
  hearing: Hearing;
}

export function composeClientUpdate(
  formatter: Formatter,
  { client, courtCase, hearing }: ClientUpdate,
  officeName: string,
): string {
  const { t, formatDate, formatDigits } = formatter;
  const formatDay = (timestamp: number): string => formatDate(toCairoDate(timestamp), { hasWeekday: true });
  const lines = [
    t('clientUpdate.greeting', { name: client.name }),
    t('clientUpdate.hearing', {
      citation: describeCase(formatter, courtCase),
      court: formatDigits(courtCase.court),
      date: formatDay(hearing.dateTime),
    }),
    hearing.result !== '' && t('clientUpdate.result', { result: hearing.result }),
    hearing.nextDate !== null && t('clientUpdate.nextHearing', { date: formatDay(hearing.nextDate) }),
    officeName,
  ];
  return lines.filter(Boolean).join('\n');
}

/** The app's own scheme works offline, and never hands the text to a browser. Without `mobile`, WhatsApp asks for a contact. */
export function buildWhatsAppUrl(mobile: string, text: string): string {
  return `whatsapp://send?${mobile && `phone=${mobile.replace('+', '')}&`}text=${encodeURIComponent(text)}`;
}
