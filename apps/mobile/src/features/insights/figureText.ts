import type { Month } from '@crm/domain';
import moment from 'moment';
import type { TextTone } from '@/components/ui';
import { countOf } from '@/services/format';

/** Stands for a figure with no base. */
export const NO_FIGURE = '—';

const toTenths = (value: number): number => Math.round(Math.abs(value) * 10) / 10;

export function percentText(percent: number | null): string {
  if (percent === null) return NO_FIGURE;
  const size = toTenths(percent);
  return `${percent < 0 && size > 0 ? '−' : ''}${size.toLocaleString('en-US')}%`;
}

export function growthText(percent: number | null): string {
  return `${growthTone(percent) === 'green' ? '+' : ''}${percentText(percent)}`;
}

export function growthTone(percent: number | null): TextTone {
  if (percent === null || toTenths(percent) === 0) return 'muted';
  return percent > 0 ? 'green' : 'red';
}

export function ageText(days: number | null): string {
  return days === null ? NO_FIGURE : countOf(toTenths(days), 'day');
}

export function monthName(month: Month, format = 'MMMM YYYY'): string {
  return moment(month, 'YYYY-MM').format(format);
}
