import type { Visit } from '@crm/domain';
import { describeLocation, LOCATING, type LocationWords } from '../describeLocation';
import { useIsLocating } from '../locating';

export function useLocationWords(visit: Visit): LocationWords {
  return useIsLocating(visit.id) ? LOCATING : describeLocation(visit);
}
