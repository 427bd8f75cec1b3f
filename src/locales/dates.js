import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhHK } from 'date-fns/locale/zh-HK';
import { parseISO } from 'date-fns/parseISO';

const FORMATS_BY_LANGUAGE = {
  en: { locale: enUS, withYear: 'd MMMM yyyy', withWeekday: 'EEEE d\u00A0MMMM' },
  'zh-Hant': { locale: zhHK, withYear: 'yyyy年M月d日', withWeekday: 'M月d日（EEEE）' },
};

/** Formats a "yyyy-MM-dd" `date`. `style` is "withYear" or "withWeekday". */
export function formatDate({ language }, date, style) {
  const { locale, [style]: pattern } = FORMATS_BY_LANGUAGE[language];
  return format(parseISO(date), pattern, { locale });
}
