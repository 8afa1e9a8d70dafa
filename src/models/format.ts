import { format } from 'date-fns/format';
import { formatDuration } from 'date-fns/formatDuration';

export function dateText(iso: string, uses24Hours: boolean): string {
  return format(iso, uses24Hours ? 'd MMM yyyy, HH:mm' : 'd MMM yyyy, h:mm a');
}

export function durationText(totalSec: number): string {
  const whole = Math.floor(totalSec);
  const duration = {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole % 60,
  };
  return formatDuration(duration, whole === 0 ? { format: ['seconds'], zero: true } : {});
}

export function prizesText(prizes: number): string {
  return `${prizes} ${prizes === 1 ? 'prize' : 'prizes'}`;
}
