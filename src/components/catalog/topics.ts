import type { Formula, Topic } from '../../api/catalog';
import type { IconName } from '../theme/Icon';
import type { AccentName } from '../theme/tokens';

export const TOPIC_APPEARANCES: Record<
  Topic,
  { label: string; icon: IconName; accent: AccentName }
> = {
  mechanics: { label: 'Mechanics', icon: 'weight', accent: 'blue' },
  electromagnetism: { label: 'Electromagnetism', icon: 'flash-outline', accent: 'amber' },
  thermodynamics: { label: 'Thermodynamics', icon: 'thermometer', accent: 'red' },
  waves: { label: 'Waves', icon: 'sine-wave', accent: 'teal' },
  optics: { label: 'Optics', icon: 'glasses', accent: 'green' },
  modern: { label: 'Modern', icon: 'atom', accent: 'violet' },
};

export function getSubtopicTitle({ topic, subtopic }: Formula): string {
  return `${TOPIC_APPEARANCES[topic].label} · ${subtopic}`;
}
