import type { TbmContent } from '@harupum/domain/tbmReport';
import { compact, without } from 'es-toolkit';

export const HAZARD_TYPES = [
  'fall',
  'struckBy',
  'caughtIn',
  'collapse',
  'electricShock',
  'fire',
  'confinedSpace',
  'heat',
  'cold',
] as const;

type SafetyFields = Pick<TbmContent, 'hazards' | 'measures'>;

/** Adds or removes a hazard with its line in `measures`. A line that the leader edited stays. */
export function toggleSuggestion(
  { hazards, measures }: SafetyFields,
  { hazard, measure }: { hazard: string; measure: string },
): SafetyFields {
  const lines = measures.split('\n');
  if (hazards.includes(hazard)) {
    return { hazards: without(hazards, hazard), measures: without(lines, measure).join('\n') };
  }
  return {
    hazards: [...hazards, hazard],
    measures: lines.includes(measure)
      ? measures
      : compact([measures.trimEnd(), measure]).join('\n'),
  };
}
