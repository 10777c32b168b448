import type { Point } from '@crm/domain';
import { Linking, Platform } from 'react-native';
import { showToast } from './toast';

/** Only what can be dialled; an extension follows after a pause. */
export function phoneLink(phone: string): string {
  const [number = '', extension] = phone.split(/ext\.?|x|#/i);
  const digits = (text: string): string => text.replace(/[^\d+]/g, '');
  return `tel:${digits(number)}${extension && digits(extension) ? `,${digits(extension)}` : ''}`;
}

export function mailLink(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}

/** The device's own maps app. */
export function mapsLink(place: string | Point): string {
  const query = encodeURIComponent(typeof place === 'string' ? place : `${place.lat},${place.lng}`);
  const isApple =
    Platform.OS === 'web' ? /iPhone|iPad|Mac/.test(navigator.userAgent) : Platform.OS === 'ios';
  return isApple ? `maps:?q=${query}` : `geo:0,0?q=${query}`;
}

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('No app on this device opens that', 'error'));
}
