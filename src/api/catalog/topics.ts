export const TOPICS = [
  'mechanics',
  'electromagnetism',
  'thermodynamics',
  'waves',
  'optics',
  'modern',
] as const;

export type Topic = (typeof TOPICS)[number];
